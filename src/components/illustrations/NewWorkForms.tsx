import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function NewWorkForms(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#DCD7F0" />
      <Circle cx="184" cy="84" r="74" fill="#CDC6EA" />
      <Path d="M192 38a44 44 0 1 0 36 62a37 37 0 0 1-36-62Z" fill="#FFF6DE" />
      <Path
        d="M232 44l3.5 9l9 3.5l-9 3.5l-3.5 9l-3.5-9l-9-3.5l9-3.5ZM112 50l2.5 6l6 2.5l-6 2.5l-2.5 6l-2.5-6l-6-2.5l6-2.5ZM306 74l2 5l5 2l-5 2l-2 5l-2-5l-5-2l5-2Z"
        fill="#F2A93B"
      />
      <Path d="M0 140H360V200H0Z" fill="#8D86C4" />
      <Path d="M154 149H214M168 158H200" stroke="#FFF6DE" strokeWidth="4" strokeLinecap="round" />
      <Path d="M0 174Q45 162 90 173T180 175T270 173T360 170V200H0Z" fill="#4B4787" />
    </Svg>
  );
}
