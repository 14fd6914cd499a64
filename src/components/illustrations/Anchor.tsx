import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Anchor(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#CFE4F0" />
      <Circle cx="180" cy="98" r="82" fill="#BAD8E8" />
      <Path d="M0 160Q45 148 90 158T180 158T270 158T360 156V200H0Z" fill="#3A7F9E" />
      <Path
        d="M180 62V152M158 82H202M132 116Q138 152 180 152T228 116"
        fill="none"
        stroke="#16302E"
        strokeWidth="9"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M118 122L130 98L148 118ZM242 122L230 98L212 118Z" fill="#16302E" />
      <Circle cx="180" cy="50" r="15" fill="#DD6B44" />
      <Circle cx="180" cy="50" r="6.5" fill="#BAD8E8" />
    </Svg>
  );
}
