import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AccountsParamList } from './features/accounts';
import type { AlertsParamList } from './features/alerts';
import type { ComposeParamList } from './features/compose';
import type { DutyParamList } from './features/duty';
import type { PhoneParamList } from './features/phone';
import type { ReportsParamList } from './features/reports';
import type { SourcesParamList } from './features/sources';
import type { TeamParamList } from './features/team';

export type TabParamList = { Alerts: undefined; Duty: undefined; Chat: undefined; Team: undefined };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
} & AccountsParamList &
  AlertsParamList &
  ComposeParamList &
  DutyParamList &
  PhoneParamList &
  ReportsParamList &
  SourcesParamList &
  TeamParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

declare global {
  // React Navigation types `useNavigation()` through this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
