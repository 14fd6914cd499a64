import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function WorkContent(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#FBE7BF" />
      <Circle cx="216" cy="84" r="76" fill="#F9DCA2" />
      <Circle cx="216" cy="84" r="42" fill="#F2B544" />
      <Rect x="14" y="52" width="62" height="11" rx="5.5" fill="#FFF7E6" />
      <Path d="M0 128H360V200H0Z" fill="#8CCBBA" />
      <Path d="M0 166Q90 140 190 152T360 158V200H0Z" fill="#E3B77F" />
      <Ellipse cx="176" cy="154" rx="52" ry="19" fill="#16302E" />
      <Ellipse cx="180" cy="121" rx="39" ry="16" fill="#2B7F73" transform="rotate(-5 180 121)" />
      <Ellipse cx="174" cy="93" rx="28" ry="13" fill="#FFFFFF" transform="rotate(5 174 93)" />
      <Ellipse cx="178" cy="71" rx="17" ry="10" fill="#DD6B44" />
    </Svg>
  );
}
