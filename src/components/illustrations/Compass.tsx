import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Compass(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#FBE7BF" />
      <Circle cx="180" cy="98" r="82" fill="#F9DCA2" />
      <Path d="M0 160Q45 148 90 158T180 158T270 158T360 156V200H0Z" fill="#8CCBBA" />
      <Circle cx="180" cy="100" r="62" fill="#16302E" />
      <Circle cx="180" cy="100" r="53" fill="#FFFFFF" />
      <Path
        d="M180 54v7M180 139v7M134 100h7M219 100h7"
        fill="none"
        stroke="#16302E"
        strokeWidth="3"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M208 68L189 108L171 92Z" fill="#DD6B44" />
      <Path d="M152 132L171 92L189 108Z" fill="#2B7F73" />
      <Circle cx="180" cy="100" r="5" fill="#F2B544" />
    </Svg>
  );
}
