import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Cup(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#F9DAD0" />
      <Circle cx="180" cy="98" r="82" fill="#F7C9BA" />
      <Path d="M0 154H360V200H0Z" fill="#E39B84" />
      <Path
        d="M214 106h8a15 15 0 0 1 0 30h-14"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="8"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M136 94H218V118a38 38 0 0 1-38 38h-6a38 38 0 0 1-38-38Z" fill="#FFFFFF" />
      <Path d="M136 106H218V118H136Z" fill="#DD6B44" />
      <Rect x="124" y="154" width="106" height="9" rx="4.5" fill="#16302E" />
      <Path
        d="M160 80q-9-10 0-19t0-17M178 80q-9-12 0-23t0-21M196 80q-9-10 0-19t0-17"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
