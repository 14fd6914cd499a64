import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg, type SvgProps } from 'react-native-svg';

export function Conversation(props: SvgProps): ReactElement {
  return (
    <Svg viewBox="0 0 360 200" {...props}>
      <Rect width="360" height="200" fill="#FBE7BF" />
      <Circle cx="180" cy="98" r="82" fill="#F9DCA2" />
      <Path d="M0 168Q100 146 190 154T360 152V200H0Z" fill="#E3B77F" />
      <Rect x="114" y="44" width="92" height="60" rx="22" fill="#FFFFFF" />
      <Path d="M132 100V122L156 102Z" fill="#FFFFFF" />
      <Circle cx="141" cy="74" r="5" fill="#DD6B44" />
      <Circle cx="160" cy="74" r="5" fill="#DD6B44" />
      <Circle cx="179" cy="74" r="5" fill="#DD6B44" />
      <Rect x="166" y="90" width="82" height="52" rx="20" fill="#14524C" />
      <Path d="M232 138V160L210 140Z" fill="#14524C" />
      <Path
        d="M186 109H228M186 123H212"
        fill="none"
        stroke="#F2B544"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
