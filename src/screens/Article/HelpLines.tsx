import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ChevronDown, Phone } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/theme/tones';
import { useOpenUrl } from '../../components/useOpenUrl';
import { useContent } from '../../services/content/ContentContext';
import { useDependencies } from '../../services/dependencies';
import { sortHelpLines } from '../../utils/articles';

interface CallRowProps {
  name: string;
  phoneNumber: string;
  tone: Tone;
}

function CallRow({ name, phoneNumber, tone }: CallRowProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      title={name}
      subtitle={phoneNumber}
      aria-label={t('helpLines.call', { name, phoneNumber })}
      trailing={<IconTile glyph={Phone} tone={tone} />}
      onPress={() => openUrl(`tel:${phoneNumber.replace(/\s/g, '')}`)}
    />
  );
}

/** Shows the device's region, and the others on request or if it has no line of its own. */
export function HelpLines(): ReactElement {
  const { t } = useTranslation();
  const { regionCode } = useDependencies().getDeviceLocale();
  const helpLines = sortHelpLines(useContent().helpLines, regionCode);
  const [showsAll, setShowsAll] = useState(helpLines[0]?.regionCode !== regionCode);

  return (
    <Section title={t('helpLines.title')}>
      {(showsAll ? helpLines : helpLines.slice(0, 1)).map(helpLine => (
        <Column key={helpLine.regionCode} gap="sm">
          <Text variant="label" color="textMuted" role="heading">
            {t(`helpLines.regions.${helpLine.regionCode}`)}
          </Text>
          <ListCard>
            <CallRow name={helpLine.name} phoneNumber={helpLine.phoneNumber} tone="primary" />
            <CallRow
              name={t('helpLines.emergency')}
              phoneNumber={helpLine.emergencyNumber}
              tone="danger"
            />
          </ListCard>
        </Column>
      ))}
      {!showsAll && (
        <Button
          variant="plain"
          label={t('helpLines.showAll')}
          trailingGlyph={ChevronDown}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
