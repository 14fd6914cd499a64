import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Lantern(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#DCD7F0" />
      <Circle cx="180" cy="98" r="82" fill="#CDC6EA" />
      <Circle cx="180" cy="108" r="56" fill="#EDE4E4" />
      <Path d="M0 154H360V200H0Z" fill="#4B4787" />
      <Path
        d="M166 56v-8a14 14 0 0 1 28 0v8"
        fill="none"
        stroke="#16302E"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="152" y="74" width="56" height="78" rx="6" fill="#FFF6DE" />
      <Path d="M180 90Q196 110 188 120T172 120T180 90Z" fill="#F2B544" />
      <Rect x="170" y="128" width="20" height="24" rx="3" fill="#DD6B44" />
      <Path d="M144 76L164 54H196L216 76Z" fill="#16302E" />
      <Rect x="146" y="150" width="68" height="11" rx="4" fill="#16302E" />
      <Path
        d="M153 76V152M207 76V152"
        fill="none"
        stroke="#16302E"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
