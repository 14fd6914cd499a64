import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Welcome(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 390 340" {...props}>
      <Rect width="390" height="340" fill="#FBE3C4" />
      <Circle cx="262" cy="206" r="132" fill="#FAD9AE" />
      <Circle cx="262" cy="206" r="94" fill="#F8CC8E" />
      <Circle cx="262" cy="206" r="58" fill="#F2A93B" />
      <Rect x="28" y="104" width="84" height="14" rx="7" fill="#FFF6E8" />
      <Rect x="54" y="91" width="42" height="20" rx="10" fill="#FFF6E8" />
      <Path
        d="M296 104q8-8 15 0q8-8 15 0M328 126q5-6 11 0q5-6 11 0"
        fill="none"
        stroke="#14524C"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
      <Path d="M0 232Q36 186 84 210Q112 222 140 236H0Z" fill="#E5B48C" />
      <Path d="M0 232H390V340H0Z" fill="#8CCBBA" />
      <Path d="M226 241H298M242 250H284" stroke="#FBE3C4" strokeWidth="4" strokeLinecap="round" />
      <Path d="M0 262Q50 248 100 260T200 262T300 264T390 256V340H0Z" fill="#55A797" />
      <G transform="rotate(5 160 270)">
        <Path d="M158 108Q150 190 98 244H158Z" fill="#FFFFFF" />
        <Path d="M165 128Q214 186 212 244H165Q176 186 165 128Z" fill="#DD6B44" />
        <Path d="M160 104V254" stroke="#16302E" strokeWidth="3" strokeLinecap="round" />
        <Path d="M94 252H226Q214 284 188 286H122Q102 278 94 252Z" fill="#16302E" />
      </G>
      <Path d="M0 286Q46 270 98 280T196 282T300 288T390 280V340H0Z" fill="#2B7F73" />
      <Path d="M0 312Q60 298 120 310T250 312T390 306V340H0Z" fill="#14524C" />
    </Svg>
  );
}
