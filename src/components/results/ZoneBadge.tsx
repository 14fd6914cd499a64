import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Zone } from '../../utils/scoring';
import { Badge } from '../Badge';
import type { Glyph } from '../Icon';
import { Minus, ShieldCheck, Sprout } from '../icons';

export const ZONE_GLYPHS: Record<Zone, Glyph> = {
  development: Sprout,
  neutral: Minus,
  buffer: ShieldCheck,
};

export function ZoneBadge({ zone, plain }: { zone: Zone; plain?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`zone.${zone}`)} glyph={ZONE_GLYPHS[zone]} tone={zone} plain={plain} />;
}
