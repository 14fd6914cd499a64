import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function SocialRelations(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#F9DAD0" />
      <Circle cx="184" cy="130" r="98" fill="#F7C9BA" />
      <Circle cx="184" cy="130" r="60" fill="#F2A88F" />
      <Path d="M0 136H360V200H0Z" fill="#8CCBBA" />
      <Path d="M148 44Q144 100 110 138H148Z" fill="#FFFFFF" />
      <Path d="M153 62Q180 102 178 138H153Z" fill="#DD6B44" />
      <Path d="M106 143H186Q178 166 162 166H126Q112 162 106 143Z" fill="#16302E" />
      <Path d="M226 76Q222 114 198 140H226Z" fill="#FFFFFF" />
      <Path d="M230 90Q250 116 248 140H230Z" fill="#F2B544" />
      <Path d="M196 144H256Q250 162 238 162H210Q200 158 196 144Z" fill="#14524C" />
      <Path d="M0 164Q45 152 90 161T180 160T270 160T360 160V200H0Z" fill="#2B7F73" />
    </Svg>
  );
}
