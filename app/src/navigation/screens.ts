import type { ComponentType } from 'react';
import * as accounts from '@/screens/accounts/screens';
import * as auth from '@/screens/auth/screens';
import * as given from '@/screens/given/screens';
import * as history from '@/screens/history/screens';
import * as home from '@/screens/home/screens';
import * as members from '@/screens/members/screens';
import * as more from '@/screens/more/screens';
import * as notes from '@/screens/notes/screens';
import * as payDay from '@/screens/pay-day/screens';
import * as staff from '@/screens/staff/screens';
import * as taken from '@/screens/taken/screens';
import * as timesheet from '@/screens/timesheet/screens';
import * as workbook from '@/screens/workbook/screens';
import type { ScreenName, ScreenProps } from './routes';

/** Each folder's `screens.ts` exports its screens under their names in `ScreenParams`. */
export const screens: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  ...auth,
  ...home,
  ...timesheet,
  ...staff,
  ...payDay,
  ...accounts,
  ...given,
  ...taken,
  ...notes,
  ...workbook,
  ...history,
  ...members,
  ...more,
};
