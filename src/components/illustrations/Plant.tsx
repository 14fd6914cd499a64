import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Plant(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#FBE7BF" />
      <Circle cx="180" cy="98" r="82" fill="#F9DCA2" />
      <Path d="M0 154H360V200H0Z" fill="#E3B77F" />
      <Path
        d="M180 120V70"
        fill="none"
        stroke="#14524C"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M180 104Q140 106 134 66Q174 64 180 104Z" fill="#2B7F73" />
      <Path d="M180 94Q222 96 228 54Q186 54 180 94Z" fill="#14524C" />
      <Path d="M180 74Q160 52 180 30Q200 52 180 74Z" fill="#5C9E78" />
      <Path d="M154 124H206L199 164H161Z" fill="#DD6B44" />
      <Rect x="149" y="114" width="62" height="13" rx="4" fill="#C2552F" />
    </Svg>
  );
}
