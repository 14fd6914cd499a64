import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Signpost(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#DDEBD0" />
      <Circle cx="180" cy="98" r="82" fill="#CBE1BC" />
      <Rect x="175" y="36" width="10" height="130" rx="5" fill="#16302E" />
      <Path d="M146 52H222L240 67L222 82H146Z" fill="#DD6B44" />
      <Path d="M214 92H138L120 107L138 122H214Z" fill="#FFFFFF" />
      <Path
        d="M162 67H208"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M152 107H198"
        fill="none"
        stroke="#2B7F73"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M0 168Q100 146 190 154T360 152V200H0Z" fill="#5C9E78" />
    </Svg>
  );
}
