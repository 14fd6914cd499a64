import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Balloon(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#DDEBD0" />
      <Circle cx="180" cy="98" r="82" fill="#CBE1BC" />
      <Path d="M0 168Q100 146 190 154T360 152V200H0Z" fill="#5C9E78" />
      <Path
        d="M168 120L172 138M192 120L188 138"
        fill="none"
        stroke="#16302E"
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M166 122Q134 98 136 72a44 41 0 0 1 88 0Q226 98 194 122Z" fill="#DD6B44" />
      <Path d="M173 122Q146 62 180 31Q214 62 187 122Z" fill="#FFFFFF" />
      <Rect x="168" y="136" width="24" height="15" rx="4" fill="#16302E" />
      <Rect x="108" y="116" width="38" height="10" rx="5" fill="#FFFFFF" />
      <Rect x="222" y="104" width="32" height="10" rx="5" fill="#FFFFFF" />
    </Svg>
  );
}
