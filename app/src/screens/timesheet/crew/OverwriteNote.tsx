import type { Entry, PersonDay } from '@timesheet/domain/timesheet/contract';
import { enteredAnew, entryFields, joinHalves, willBeSkipped, type Tick } from '@timesheet/domain/timesheet/crew-draft';
import { replacing } from '@timesheet/domain/timesheet/rules';
import { isOnSite, lacksHalf } from '@timesheet/domain/timesheet/crew-groups';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useLastChanges } from '../useLastChanges';
import { describeDay, describeEntry } from '../wording';
import { rowEdge } from './row-edge';

interface Props {
  person: PersonDay;
  entry: Entry;
  tick: Tick;
  site: string | null;
  siteNames: ReadonlyMap<string | null, string>;
  onChange(tick: Tick): void;
}

/** Under a ticked row whose day already has an entry: which of the two will stand. */
export function OverwriteNote({ person, entry, tick, site, siteNames, onChange }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isSkipped = willBeSkipped(person, tick);
  const saved = entryFields(tick, entry, site);
  const names = new Map([
    [entry.project_id, entry.project_name],
    [entry.second_project_id, entry.second_project_name],
    ...siteNames,
  ]);
  const becomes = describeDay(locale, {
    ...tick,
    project_name: names.get(saved.project_id) ?? null,
    second_project_name: names.get(saved.second_project_id) ?? null,
  });
  return (
    <Row wrap style={styles.note}>
      <Text variant="caption" color="orange" style={styles.text}>
        {t(isSkipped ? 'timesheet.crew.willBeSkipped' : 'timesheet.replaces', { what: describeEntry(locale, entry) })}
        {!isSkipped && `\n${t('timesheet.crew.becomes', { what: becomes })}`}
      </Text>
      {isSkipped && (
        <Chip
          tone="orange"
          label={t('timesheet.overwrite')}
          onPress={() => onChange({ ...tick, ...replacing(entry) })}
        />
      )}
      {tick.day_type === 'half' && entry.day_type === 'half' && (
        <Chip
          label={t(lacksHalf(person, site) ? 'timesheet.crew.otherHalf' : 'timesheet.crew.makeFull')}
          onPress={() => onChange(joinHalves(tick, entry))}
        />
      )}
      {!isSkipped && site !== null && !isOnSite(saved, site) && (
        <Chip
          label={t('timesheet.crew.moveHere')}
          onPress={() => onChange({ ...tick, place: 'moved', project_id: undefined })}
        />
      )}
    </Row>
  );
}

/** Under a new day that goes to more than the form's site, or to another. */
export function SitesNote({ tick, site, siteNames, onChange }: Omit<Props, 'person' | 'entry'>): ReactElement | null {
  const { t } = useLocale();
  if (tick.project_id === undefined && !tick.second_project_id) return null;
  const { project_id, second_project_id } = entryFields(tick, null, site);
  if (project_id === site && !second_project_id) return null;
  return (
    <Row wrap style={styles.note}>
      <Text variant="caption" color="orange" style={styles.text}>
        {[siteNames.get(project_id) ?? t('common.noProject'), siteNames.get(second_project_id)]
          .filter(Boolean)
          .join(' + ')}
      </Text>
      <Chip
        label={t(project_id === site ? 'timesheet.crew.onlyHere' : 'timesheet.crew.moveHere')}
        onPress={() => onChange({ ...tick, project_id: undefined, second_project_id: undefined })}
      />
    </Row>
  );
}

/** Under a row whose day was deleted while it was being changed. */
export function DeletedNote({ tick, onChange }: Pick<Props, 'tick' | 'onChange'>): ReactElement {
  const { t } = useLocale();
  const by = useLastChanges([tick.replaces_id]).get(tick.replaces_id ?? '')?.changed_by_name;
  return (
    <Row wrap style={styles.note}>
      <Text variant="caption" color="orange" style={styles.text}>
        {t('timesheet.crew.wasDeleted', { by: by ?? t('timesheet.collision.someone') })}
      </Text>
      <Chip tone="orange" label={t('timesheet.crew.enterAnew')} onPress={() => onChange(enteredAnew(tick))} />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'flex-end', paddingLeft: rowEdge, paddingRight: space.s, paddingBottom: space.s },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
