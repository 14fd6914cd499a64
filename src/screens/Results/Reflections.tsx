import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pencil } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useContent } from '../../services/content/ContentContext';
import { useReflections } from '../../services/queries/reflections';

export function Reflections({ assessmentId }: { assessmentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocks } = useContent();
  const reflections = useReflections(assessmentId);
  if (!reflections) {
    return null;
  }
  return (
    <Section title={t('results.reflections')}>
      <ListCard>
        {blocks.map(block => (
          <ListRow
            key={block.id}
            title={block.title}
            subtitle={reflections[block.id] ?? t('results.addReflection')}
            trailing={<Icon glyph={Pencil} size={18} color="textMuted" />}
            onPress={() =>
              navigation.navigate('BlockFeedback', { assessmentId, blockId: block.id })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
