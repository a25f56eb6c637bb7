import type { ComponentType } from 'react';
import * as auth from '@/screens/auth';
import * as cash from '@/screens/cash';
import * as given from '@/screens/given';
import * as history from '@/screens/history';
import * as home from '@/screens/home';
import * as members from '@/screens/members';
import * as more from '@/screens/more';
import * as notes from '@/screens/notes';
import * as staff from '@/screens/staff';
import * as taken from '@/screens/taken';
import * as timesheet from '@/screens/timesheet';
import type { ScreenName, ScreenProps } from './routes';

/** Each feature exports its screens under their names in `ScreenParams`. */
export const screens: { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } = {
  ...auth,
  ...home,
  ...timesheet,
  ...staff,
  ...cash,
  ...given,
  ...taken,
  ...notes,
  ...history,
  ...members,
  ...more,
};
