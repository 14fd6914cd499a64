import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function PaperBoat(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#D5EEE6" />
      <Circle cx="180" cy="98" r="82" fill="#BFE4D8" />
      <Circle cx="228" cy="58" r="18" fill="#F2B544" />
      <Path d="M0 138H360V200H0Z" fill="#8CCBBA" />
      <Path d="M180 54L218 124H142Z" fill="#DD6B44" />
      <Path d="M180 54L218 124H180Z" fill="#C2552F" />
      <Path d="M112 104L180 124L248 104L218 164H142Z" fill="#FFFFFF" />
      <Path d="M180 124L248 104L218 164Z" fill="#EEF1EA" />
      <Path d="M0 160Q45 148 90 158T180 158T270 158T360 156V200H0Z" fill="#2B7F73" />
    </Svg>
  );
}
