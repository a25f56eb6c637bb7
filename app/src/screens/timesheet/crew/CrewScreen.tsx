import { day } from '@timesheet/domain/api/fields';
import type { ReactElement } from 'react';
import { useToday } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { CrewForm } from './CrewForm';
import { useDraftStore } from './drafts';

export function CrewScreen({ route, navigation }: ScreenProps<'Crew'>): ReactElement | null {
  const today = useToday();
  const store = useDraftStore();
  const wanted = day.safeParse(route.params?.date).data;
  const date = wanted && wanted < today ? wanted : today;
  return store ? <CrewForm store={store} date={date} onDate={(next) => navigation.setParams({ date: next })} /> : null;
}
