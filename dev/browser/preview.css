@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

#controls {
  display: none;
}

/* On a desktop the body is the phone, so that sheets, which mount in the body, stay inside it. */
@media (min-width: 900px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    background: #d8d2c5;
  }

  body {
    position: relative;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #16302e;
  }

  #app,
  body > div:not(:empty) {
    position: absolute;
    inset: 0;
    border-radius: inherit;
    contain: paint;
  }

  #controls {
    position: absolute;
    top: 24px;
    left: calc(100% + 40px);
    display: grid;
    gap: 6px;
    width: 200px;
    color: #16302e;
    font:
      14px/20px Figtree-Regular,
      sans-serif;
  }

  #controls h2 {
    margin: 12px 0 0;
    font:
      18px/24px Fraunces-SemiBold,
      serif;
  }

  #controls a,
  #controls select {
    color: #14524c;
    font: inherit;
  }
}
