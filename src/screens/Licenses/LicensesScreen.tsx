import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import notices from '../../../assets/licenses.json';
import licenseTexts from '../../../assets/licenseTexts.json';
import { Card } from '../../components/Card';
import { Header } from '../../components/screen/Header';
import { ScreenFrame, useContentStyle } from '../../components/screen/ScreenFrame';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

const SECTIONS = Object.entries(licenseTexts).map(([license, text]) => ({
  key: license,
  text,
  data: notices.filter(notice => notice.license === license),
}));

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  return (
    <ScreenFrame header={<Header title={t('licenses.title')} />}>
      <SectionList
        tabIndex={0}
        sections={SECTIONS}
        keyExtractor={notice => notice.name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<Text color="textMuted">{t('licenses.lead')}</Text>}
        renderSectionHeader={({ section }) => (
          <Text variant="heading" role="heading">
            {section.key}
          </Text>
        )}
        renderItem={({ item: notice }) => (
          <Column accessible>
            <Text variant="bodyStrong">{notice.name}</Text>
            <Text variant="caption" color="textMuted">
              {notice.copyright}
            </Text>
          </Column>
        )}
        renderSectionFooter={({ section }) => (
          <Card>
            <Text variant="caption" color="textMuted">
              {section.text}
            </Text>
          </Card>
        )}
      />
    </ScreenFrame>
  );
}
