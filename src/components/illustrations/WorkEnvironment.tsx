import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function WorkEnvironment(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#DDEBD0" />
      <Circle cx="132" cy="60" r="24" fill="#F2B544" />
      <Rect x="284" y="42" width="62" height="11" rx="5.5" fill="#F7FAF1" />
      <Path d="M0 132Q70 96 150 124T360 112V200H0Z" fill="#AFD0A4" />
      <Path d="M134 104H202V162H134Z" fill="#FFFFFF" />
      <Path d="M124 106L168 68L212 106Z" fill="#DD6B44" />
      <Path d="M145 162V130a9 9 0 0 1 18 0V162Z" fill="#16302E" />
      <Rect x="174" y="119" width="17" height="17" rx="3" fill="#F2B544" />
      <Path d="M236 56Q264 104 256 126Q250 140 236 140T216 126Q208 104 236 56Z" fill="#14524C" />
      <Path d="M236 104V164" stroke="#16302E" strokeWidth="4" strokeLinecap="round" />
      <Path d="M0 168Q100 148 190 156T360 152V200H0Z" fill="#5C9E78" />
    </Svg>
  );
}
