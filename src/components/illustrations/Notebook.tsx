import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Notebook(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#DCD7F0" />
      <Circle cx="180" cy="98" r="82" fill="#CDC6EA" />
      <Path d="M0 154H360V200H0Z" fill="#4B4787" />
      <Rect x="110" y="70" width="140" height="88" rx="8" fill="#16302E" />
      <Path d="M180 68Q150 52 118 60V146Q152 140 180 154Z" fill="#FFFFFF" />
      <Path d="M180 68Q210 52 242 60V146Q208 140 180 154Z" fill="#FFF6DE" />
      <Path
        d="M132 82q18-1 34 6M132 100q18-1 34 6M132 118q12-1 22 3"
        fill="none"
        stroke="#8D86C4"
        strokeWidth="3.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M208 58L224 57V104L216 96L208 105Z" fill="#DD6B44" />
    </Svg>
  );
}
