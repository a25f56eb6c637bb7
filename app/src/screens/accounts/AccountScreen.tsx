import type { ReactElement } from 'react';
import type { ScreenProps } from '@/navigation/routes';
import { CashBook } from './CashBook';

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>): ReactElement {
  return <CashBook id={route.params.id} onDeleted={navigation.goBack} />;
}
