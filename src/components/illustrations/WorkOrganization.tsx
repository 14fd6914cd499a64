import type { ReactElement } from 'react';
import { Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function WorkOrganization(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#CFE4F0" />
      <Path d="M180 54L360 14V92ZM180 54L0 26V82Z" fill="#F4F4DF" />
      <Path d="M0 136H360V200H0Z" fill="#79B4CB" />
      <Path d="M168 68H192L200 152H160Z" fill="#FFFFFF" />
      <Path d="M166.3 86H193.7L195.4 104H164.6ZM162.9 122H197.1L198.9 140H161.1Z" fill="#DD6B44" />
      <Rect x="170" y="45" width="20" height="20" fill="#F2B544" />
      <Path d="M164 46L180 30L196 46Z" fill="#16302E" />
      <Rect x="162" y="63" width="36" height="6" rx="3" fill="#16302E" />
      <Path d="M104 180Q130 142 180 144T260 180Z" fill="#16302E" />
      <Path d="M0 172Q45 160 90 171T180 173T270 171T360 168V200H0Z" fill="#3A7F9E" />
    </Svg>
  );
}
