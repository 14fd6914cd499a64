import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Bridge(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#F9DAD0" />
      <Circle cx="180" cy="98" r="82" fill="#F7C9BA" />
      <Circle cx="180" cy="72" r="28" fill="#F2B544" />
      <Path d="M0 134H360V200H0Z" fill="#8CCBBA" />
      <Path d="M96 160V128Q180 76 264 128V160H226a46 42 0 0 0-92 0Z" fill="#FFFFFF" />
      <Path
        d="M96 112Q180 60 264 112M96 112v15M124 98v15M152 89v15M180 86v15M208 89v15M236 98v15M264 112v15"
        fill="none"
        stroke="#DD6B44"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M0 120Q80 112 124 170H0ZM360 120Q280 112 236 170H360Z" fill="#14524C" />
      <Path d="M0 160Q45 148 90 158T180 158T270 158T360 156V200H0Z" fill="#2B7F73" />
    </Svg>
  );
}
