module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
