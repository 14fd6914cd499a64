import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EqualColumns } from '../../components/EqualColumns';
import { Icon } from '../../components/Icon';
import { ChevronDown } from '../../components/icons';
import { AssessmentPicker } from '../../components/results/AssessmentPicker';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../components/theme/ThemeProvider';
import { radius, spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { selectComparedPair } from '../../redux/resultsSlice';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { getLocalDate } from '../../utils/localTime';
import type { HistoryEntry } from '../../utils/results';

interface EntryFieldProps {
  side: 'earlier' | 'later';
  entry: HistoryEntry;
  otherEntry: HistoryEntry;
}

function EntryField({ side, entry, otherEntry }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { formatDate, formatTime } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const isSameDay =
    getLocalDate(entry.completedLocalTime) === getLocalDate(otherEntry.completedLocalTime);

  return (
    <>
      <Touchable style={styles.field} onPress={() => setIsPicking(true)}>
        <Row spread>
          <Text variant="label" color="textMuted">
            {t(`compare.${side}.label`)}
          </Text>
          <Icon glyph={ChevronDown} size={18} />
        </Row>
        <Text variant="bodyStrong">{formatDate(entry.completedLocalTime)}</Text>
        {isSameDay && <Text variant="caption">{formatTime(entry.completedLocalTime)}</Text>}
      </Touchable>
      {isPicking && (
        <AssessmentPicker
          title={t(`compare.${side}.pickTitle`)}
          selectedId={entry.id}
          disabledId={otherEntry.id}
          onSelect={selectedEntry => dispatch(selectComparedPair([selectedEntry, otherEntry]))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface PairPickerProps {
  earlier: HistoryEntry;
  later: HistoryEntry;
}

export function PairPicker({ earlier, later }: PairPickerProps): ReactElement {
  return (
    <EqualColumns minColumnWidth={130}>
      <EntryField side="earlier" entry={earlier} otherEntry={later} />
      <EntryField side="later" entry={later} otherEntry={earlier} />
    </EqualColumns>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
