import { useFocusEffect } from '@react-navigation/native';
import { timesheetRoutes, type PersonDay } from '@timesheet/domain/timesheet/contract';
import { tickOnly } from '@timesheet/domain/timesheet/crew-draft';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { View } from '@/components/elements';
import { Row } from '@/components/layout/Stack';
import { PickerChip } from '@/components/PickerChip';
import { SearchField } from '@/components/SearchField';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useProjectOptions } from '@/hooks/useProjects';
import { useProjectAdder } from '@/screens/taken';
import { call } from '@/services/api';
import { haptics } from '@/services/haptics';
import { afterDismissal, showToast } from '@/services/overlays';
import { setTicks, type Place } from './drafts';
import { useSiteChange } from './useSite';

interface Props {
  place: Place;
  crew: readonly PersonDay[];
  canEdit: boolean;
  search: string;
  setSearch(search: string): void;
}

/** The project, "Same as last time" and the search. */
export function CrewTools({ place, crew, canEdit, search, setSearch }: Props): ReactElement {
  const { t, day } = useLocale();
  const { date, site } = place;
  const projects = useProjectOptions(t('common.noProject'));
  const changeSite = useSiteChange(place);
  const add = useProjectAdder();
  const [isSearching, setIsSearching] = useState(false);
  // The tab stays drawn, so the next day would open under an empty search.
  useFocusEffect(useCallback(() => () => setIsSearching(false), []));
  const isOpen = isSearching || search !== '';
  const last = useApi(
    canEdit &&
      call(timesheetRoutes.lastCrew, { query: { before: date, project_id: site ?? undefined, usual: 'true' } }),
  ).data;

  function repeatLastCrew(): void {
    haptics.selected();
    setTicks(place, crew, (ticks) => tickOnly(ticks, crew, date, new Set(last?.staff_ids)));
    if (last?.date) showToast({ message: t('timesheet.crew.copied', { date: day(last.date, 'withWeekday') }) });
  }

  if (!canEdit) return <SearchField value={search} onChange={setSearch} />;
  return (
    <>
      <Row>
        {(projects.length > 1 || add) && (
          <View style={styles.project}>
            <PickerChip
              title={t('common.project')}
              options={projects}
              value={site}
              add={add}
              onPick={(id) => afterDismissal(() => void changeSite(id))}
            />
          </View>
        )}
        <Chip label={t('timesheet.crew.sameAsLastTime')} disabled={!last?.date} onPress={repeatLastCrew} />
        <IconButton
          icon={isOpen ? 'close' : 'search'}
          label={t(isOpen ? 'timesheet.crew.closeSearch' : 'common.search')}
          onPress={() => {
            setSearch('');
            setIsSearching(!isOpen);
          }}
        />
      </Row>
      {isOpen && <SearchField autoFocus value={search} onChange={setSearch} />}
    </>
  );
}

const styles = StyleSheet.create({ project: { flexShrink: 1 } });
