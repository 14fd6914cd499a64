import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Hourglass(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#CFE4F0" />
      <Circle cx="180" cy="98" r="82" fill="#BAD8E8" />
      <Path d="M0 154H360V200H0Z" fill="#3A7F9E" />
      <Path
        d="M148 46H212Q214 82 186 100Q214 118 212 154H148Q146 118 174 100Q146 82 148 46Z"
        fill="#FFFFFF"
      />
      <Path
        d="M158 68H202Q196 86 180 96Q164 86 158 68ZM154 154Q162 132 180 124Q198 132 206 154Z"
        fill="#F2B544"
      />
      <Path
        d="M180 96V126"
        fill="none"
        stroke="#F2B544"
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="138" y="38" width="84" height="10" rx="5" fill="#16302E" />
      <Rect x="138" y="152" width="84" height="10" rx="5" fill="#16302E" />
    </Svg>
  );
}
