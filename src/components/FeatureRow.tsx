import type { ReactElement } from 'react';

import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Fill, Row } from './Stack';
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
    <Row gap="md">
      <IconTile glyph={glyph} tone={tone} />
      <Fill>
        <Text variant="bodyStrong">{title}</Text>
        {text !== undefined && (
          <Text variant="caption" color="textMuted">
            {text}
          </Text>
        )}
      </Fill>
    </Row>
  );
}
