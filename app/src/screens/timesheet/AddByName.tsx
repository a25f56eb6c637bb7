import { useQueryClient } from '@tanstack/react-query';
import type { Day } from '@timesheet/domain/calendar/dates';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { nameFromSearch, namesakesOf } from '@timesheet/domain/staff/namesakes';
import { foldText } from '@timesheet/domain/text/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { RowsCard } from '@/components/Card';
import { SaveError } from '@/components/form/SaveError';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useSave } from '@/hooks/useSave';
import { call, type Call } from '@/services/api';
import { confirm } from '@/services/overlays';

interface Props {
  search: string;
  /** A new person starts on it. */
  date: Day;
  /** Those whom the search already shows. */
  found: readonly { id: string }[];
  /** With someone who is now on the staff and active, to be ticked. */
  onPick(person: Person): void;
}

const mostOffered = 5;

/** The end of a search in the crew form: leavers and namesakes, and then a new person by that name. */
export function AddByName({ search, date, found, onPick }: Props): ReactElement | null {
  const { t, language } = useLocale();
  const queryClient = useQueryClient();
  const saver = useSave();
  const staff = useAll(call(staffRoutes.list)).data;
  const [pickedId, setPickedId] = useState<string>();
  const [retry, setRetry] = useState<() => void>();
  const name = nameFromSearch(search, language);
  const namesakes = namesakesOf(name, staff ?? []);
  const offered = namesakes.filter(({ id }) => !found.some((shown) => shown.id === id)).slice(0, mostOffered);

  function pick(person: Person): void {
    setPickedId(person.id);
    onPick(person);
  }

  /** The crew is loaded first, so that the tick has its row. */
  async function onSaved(person: Person): Promise<void> {
    await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    pick(person);
  }

  function save(subject: string, request: Call<Person>): void {
    const send = (): void => void saver.save(request, { subject, onSaved });
    setRetry(() => send);
    send();
  }

  async function add(): Promise<void> {
    const twin = namesakes.find((other) => foldText(other.name) === foldText(name));
    const question = { title: t('staff.addNamed', { name }), confirmLabel: t('common.add') };
    if (twin && !(await confirm({ ...question, message: t('staff.namesake', { name: twin.name }) }))) return;
    save(name, call(staffRoutes.create, { body: { name, start_date: date, needs_wage: true } }));
  }

  const bringBack = ({ id }: Person): void => save(id, call(staffRoutes.update, { id, body: { active: true } }));

  if (namesakes.some((other) => other.id === pickedId && foldText(other.name) === foldText(name))) return null;
  return (
    <Column style={styles.end}>
      {offered.length > 0 && (
        <RowsCard>
          {offered.map((person) => (
            <ListRow
              key={person.id}
              title={person.name}
              subtitle={person.active ? undefined : t('timesheet.month.left')}
              trailing={
                <Button
                  look="tinted"
                  label={t(person.active ? 'staff.tick' : 'staff.bringBack')}
                  disabled={!person.active && !saver.canSave}
                  onPress={() => (person.active ? pick(person) : bringBack(person))}
                />
              }
            />
          ))}
        </RowsCard>
      )}
      <SaveError saver={saver} onRetry={() => retry?.()} />
      <Button
        look={found.length + offered.length > 0 ? 'plain' : 'tinted'}
        icon="person-add-outline"
        label={t('staff.addNamed', { name })}
        busy={saver.isSaving}
        disabled={!staff || !saver.canSave}
        onPress={() => void add()}
      />
      {!saver.canSave && !saver.isSaving && (
        <Text variant="caption" color="muted" align="center">
          {t('staff.addNeedsConnection')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.s } });
