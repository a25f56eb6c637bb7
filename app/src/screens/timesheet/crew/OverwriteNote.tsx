import type { Entry, PersonDay } from '@timesheet/domain/timesheet/contract';
import { joinHalves, willBeSkipped, type Tick } from '@timesheet/domain/timesheet/crew-draft';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { describeEntry } from '../wording';
import { rowEdge } from './row-edge';

interface Props {
  person: PersonDay;
  entry: Entry;
  tick: Tick;
  onChange(tick: Tick): void;
}

/** Under a ticked row whose day already has an entry: which of the two will stand. */
export function OverwriteNote({ person, entry, tick, onChange }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isSkipped = willBeSkipped(person, tick);
  return (
    <Row wrap style={styles.note}>
      <Text variant="caption" color="orange" style={styles.text}>
        {t(isSkipped ? 'timesheet.crew.willBeSkipped' : 'timesheet.replaces', { what: describeEntry(locale, entry) })}
      </Text>
      {isSkipped && (
        <Chip
          tone="orange"
          label={t('timesheet.overwrite')}
          onPress={() => onChange({ ...tick, replaces_version: entry.version })}
        />
      )}
      {tick.day_type === 'half' && entry.day_type === 'half' && (
        <Chip label={t('timesheet.crew.makeFull')} onPress={() => onChange(joinHalves(tick, entry))} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'flex-end', paddingLeft: rowEdge, paddingRight: space.s, paddingBottom: space.s },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
