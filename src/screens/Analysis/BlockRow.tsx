import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import type { Progress } from '../../utils/assessment';
import type { Block } from '../../utils/content';
import { ProgressRing } from './ProgressRing';

const MARK_SIZE = 32;

interface BlockRowProps {
  block: Block;
  progress: Progress;
  onPress(): void;
}

export function BlockRow({ block, progress, onPress }: BlockRowProps): ReactElement {
  const { t } = useTranslation();
  const { status, responseCount, itemCount, remainingMinutes } = progress;
  return (
    <ListRow
      title={block.title}
      subtitle={t(`analysis.blockStatus.${status}`, { responseCount, itemCount, remainingMinutes })}
      onPress={onPress}
      leading={<Illustration name={block.illustration} shape="thumbnail" />}
      trailing={
        status === 'done' ? (
          <SelectionMark checked shape="circle" size={MARK_SIZE} />
        ) : (
          <ProgressRing
            percent={(100 * responseCount) / itemCount}
            size={MARK_SIZE}
            color="primary"
            trackColor="surfaceMuted"
          />
        )
      }
    />
  );
}
