import type { ReactElement } from 'react';

import { AdaptiveRow } from './AdaptiveRow';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './theme/tones';

interface FeatureRowProps {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  text?: string;
}

export function FeatureRow({ glyph, tone, title, text }: FeatureRowProps): ReactElement {
  return (
    <AdaptiveRow leading={<IconTile glyph={glyph} tone={tone} />}>
      <Text variant="bodyStrong">{title}</Text>
      {text !== undefined && (
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
      )}
    </AdaptiveRow>
  );
}
