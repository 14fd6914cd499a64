import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ArrowDownRight, ArrowRight, ArrowUpRight } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../components/theme/tones';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { ChangeMeaning, ScaleChange } from '../../utils/comparison';

const MEANING_TONES: Record<ChangeMeaning, Tone> = {
  better: 'buffer',
  harder: 'development',
  similar: 'neutral',
  unchanged: 'neutral',
};

interface ChangeRowProps {
  change: ScaleChange;
  assessmentId: string;
}

/** The arrow follows the number; color and word follow the meaning. */
export function ChangeRow({ change, assessmentId }: ChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMean, formatDelta } = useFormatters();
  const { scale, delta, meaning } = change;
  const directionGlyph = delta > 0 ? ArrowUpRight : ArrowDownRight;
  const values = {
    name: scale.name,
    earlierMean: formatMean(change.earlierMean),
    laterMean: formatMean(change.laterMean),
    delta: formatDelta(delta),
    meaning: t(`compare.meaning.${meaning}`),
  };
  return (
    <ListRow
      title={scale.name}
      subtitle={t('compare.change', values)}
      aria-label={t('compare.changeSentence', values)}
      trailing={
        <Badge
          label={values.delta}
          glyph={delta === 0 ? ArrowRight : directionGlyph}
          tone={MEANING_TONES[meaning]}
        />
      }
      onPress={() => navigation.navigate('ScaleDetail', { assessmentId, scaleId: scale.id })}
    />
  );
}
