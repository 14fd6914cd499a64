import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Lifebuoy(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#D5EEE6" />
      <Circle cx="180" cy="98" r="82" fill="#BFE4D8" />
      <Path d="M0 138H360V200H0Z" fill="#8CCBBA" />
      <Circle cx="180" cy="102" r="45" fill="none" stroke="#FFFFFF" strokeWidth="30" />
      <Circle
        cx="180"
        cy="102"
        r="45"
        fill="none"
        stroke="#DD6B44"
        strokeWidth="30"
        strokeDasharray="35.34"
        transform="rotate(22.5 180 102)"
      />
      <Path d="M0 160Q45 148 90 158T180 158T270 158T360 156V200H0Z" fill="#2B7F73" />
    </Svg>
  );
}
