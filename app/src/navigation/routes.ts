import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { edit, orHolder, view, type Access } from '@timesheet/domain/access/permissions';
import type { Day, Month } from '@timesheet/domain/calendar/dates';
import { payRunRoutes } from '@timesheet/domain/cash/pay-runs';
import { historyRoutes } from '@timesheet/domain/history/contract';
import type { IconName } from '@/components/Icon';

type Optional<Params> = Partial<Params> | undefined;
type Detail = { id: string; tab?: string };

/** Every parameter is a string, since it travels in the URL. */
export type ScreenParams = {
  Home: Optional<{ date: Day }>;
  /** `project_id` chooses the site, and is `none` for no project. */
  Crew: Optional<{ date: Day; project_id: string }>;
  PastDays: Optional<{ staff_id: string; month: Month }>;
  MonthSheet: Optional<{ month: Month; project_id: string }>;
  Paint: { month: Month; project_id?: string };
  StaffList: undefined;
  Person: Detail;
  /** `other_than` is an account that is not to be offered. */
  PayDay: Optional<{ up_to: Day; date: Day; counted: 'yes'; other_than: string }>;
  PayRun: { id: string; change_id?: string };
  Raise: undefined;
  Accounts: undefined;
  Account: Detail;
  More: undefined;
  GivenProjects: undefined;
  /** `project_id` is `none` for work with no project. */
  GivenProject: { contractor_id: string; project_id: string; tab?: string };
  Assign: Optional<{ contractor_id: string; project_id: string; work_item_id: string }>;
  Contractors: undefined;
  Contractor: Detail;
  Projects: undefined;
  Project: Detail;
  Clients: undefined;
  Client: Detail;
  Notes: undefined;
  Workbook: undefined;
  History: Optional<{ row_id: string }>;
  Members: undefined;
  Settings: undefined;
  MyAccount: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Join: undefined;
  NewPassword: undefined;
};

export type ScreenName = keyof ScreenParams;
export type Navigation = NativeStackNavigationProp<ScreenParams>;

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
  navigation: NativeStackNavigationProp<ScreenParams, Name>;
}

export const tabs = {
  home: { first: 'Home', icon: 'home' },
  timesheet: { first: 'Crew', icon: 'calendar' },
  staff: { first: 'StaffList', icon: 'people' },
  cash: { first: 'Accounts', icon: 'wallet' },
  more: { first: 'More', icon: 'grid' },
} as const satisfies Record<string, { first: ScreenName; icon: IconName }>;

export type TabName = keyof typeof tabs;

interface Place {
  path: string;
  /** The tab that its URL opens it in. Any tab can also show it, so that Back returns to where the user was. */
  tab?: TabName;
  access: Access;
}

export const places: Record<ScreenName, Place> = {
  Home: { path: '', tab: 'home', access: 'member' },
  Crew: { path: 'timesheet', tab: 'timesheet', access: view('timesheet') },
  PastDays: { path: 'timesheet/past-days', tab: 'timesheet', access: edit('timesheet') },
  MonthSheet: { path: 'timesheet/month', tab: 'timesheet', access: view('timesheet') },
  Paint: { path: 'timesheet/paint/:month', tab: 'timesheet', access: edit('timesheet') },
  StaffList: { path: 'staff', tab: 'staff', access: view('staff') },
  Person: { path: 'staff/:id', tab: 'staff', access: view('staff') },
  PayDay: { path: 'pay-day', tab: 'staff', access: { allOf: [edit('cash'), view('staff')] } },
  PayRun: { path: 'pay-day/:id', tab: 'staff', access: payRunRoutes.get.access },
  Raise: { path: 'raise', tab: 'staff', access: edit('staff') },
  Accounts: { path: 'cash', tab: 'cash', access: orHolder('view', 'cash') },
  Account: { path: 'cash/:id', tab: 'cash', access: orHolder('view', 'cash') },
  More: { path: 'more', tab: 'more', access: 'member' },
  GivenProjects: { path: 'given', tab: 'more', access: view('given') },
  GivenProject: { path: 'given/:contractor_id/:project_id', tab: 'more', access: view('given') },
  Assign: { path: 'assign', tab: 'more', access: edit('given') },
  Contractors: { path: 'contractors', tab: 'more', access: view('given') },
  Contractor: { path: 'contractors/:id', tab: 'more', access: view('given') },
  Projects: { path: 'projects', tab: 'more', access: view('taken') },
  Project: { path: 'projects/:id', tab: 'more', access: view('taken') },
  Clients: { path: 'clients', tab: 'more', access: view('taken') },
  Client: { path: 'clients/:id', tab: 'more', access: view('taken') },
  Notes: { path: 'notes', tab: 'more', access: view('notes') },
  Workbook: {
    path: 'workbook',
    tab: 'more',
    access: { allOf: [view('export'), view('timesheet', 'staff', 'cash', 'given', 'taken')] },
  },
  History: { path: 'history', tab: 'more', access: historyRoutes.changes.access },
  Members: { path: 'users', tab: 'more', access: 'owner' },
  Settings: { path: 'settings', tab: 'more', access: 'member' },
  MyAccount: { path: 'my-account', access: 'member' },
  SignIn: { path: 'sign-in', access: 'public' },
  SignUp: { path: 'sign-up', access: 'public' },
  Join: { path: 'join', access: 'public' },
  NewPassword: { path: 'new-password', access: 'public' },
};
