import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Summit(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#F9DAD0" />
      <Circle cx="180" cy="98" r="82" fill="#F7C9BA" />
      <Circle cx="130" cy="74" r="20" fill="#F2B544" />
      <Path d="M170 170L246 104L330 170Z" fill="#8CCBBA" />
      <Path d="M84 172L184 68L280 172Z" fill="#14524C" />
      <Path d="M184 68L212 98L196 94L184 106L172 94L155 98Z" fill="#FFFFFF" />
      <Path
        d="M184 70V34"
        fill="none"
        stroke="#16302E"
        strokeWidth="3"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M185 33L214 43L185 54Z" fill="#DD6B44" />
      <Path d="M0 168Q100 146 190 154T360 152V200H0Z" fill="#2B7F73" />
    </Svg>
  );
}
