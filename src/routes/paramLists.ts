import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportFilters } from '../api/api';
import type { AdminModule, AdminUser } from '../api/generatedApi';
import type { ModuleTemplate } from '../domain/moduleTemplates';
import type { LocalReport } from '../domain/report';
import type { ReferenceValues } from '../domain/reportForm';

export type TabParamList = {
  Home: undefined;
  MyReports: undefined;
  /** Each new `searchFocusKey` focuses the search box. */
  Reports: { filters: ReportFilters; searchFocusKey?: string } | undefined;
  Overview: undefined;
  Emails: undefined;
  Manage: undefined;
  Account: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScanLabel: { moduleId?: string };
  ScanSearch: undefined;
  NewReport: { moduleId: string; scan?: ReferenceValues };
  /** The report as the operator saw it, because its revision is the base of the edit. */
  EditReport: { report: LocalReport };
  ReportDetail: { reportId: string };
  ChangePassword: undefined;
  EmailSettings: undefined;
  /** Edits `module`, or creates one that is blank or starts from `template`. */
  ModuleEditor: { module?: AdminModule; template?: ModuleTemplate };
  UserDetail: { user: AdminUser };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<
  TabParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
