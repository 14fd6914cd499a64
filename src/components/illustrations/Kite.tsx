import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Kite(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#CFE4F0" />
      <Circle cx="180" cy="98" r="82" fill="#BAD8E8" />
      <Path d="M0 168Q100 146 190 154T360 152V200H0Z" fill="#5C9E78" />
      <Path d="M214 34L160 56L194 72Z" fill="#DD6B44" />
      <Path d="M214 34L228 90L194 72Z" fill="#FFFFFF" />
      <Path d="M160 56L166 126L194 72Z" fill="#F2B544" />
      <Path d="M228 90L166 126L194 72Z" fill="#14524C" />
      <Path
        d="M166 126Q160 148 138 138T104 150"
        fill="none"
        stroke="#16302E"
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M146 130L150 152L158 134L140 148ZM118 126L124 147L130 128L112 144Z" fill="#DD6B44" />
    </Svg>
  );
}
