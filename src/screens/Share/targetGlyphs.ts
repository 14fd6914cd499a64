import type { Glyph } from '../../components/Icon';
import { Building2, FlaskConical } from '../../components/icons';
import type { Target } from '../../utils/submission';

export const TARGET_GLYPHS: Record<Target, Glyph> = { research: FlaskConical, company: Building2 };
