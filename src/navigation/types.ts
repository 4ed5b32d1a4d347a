import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  MyReports: undefined;
  Contacts: undefined;
  Settings: undefined;
};

export type ProfileField = 'displayName' | 'phone';

export type RootStackParamList = {
  Welcome: undefined;
  Code: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Camera: { previousReportId: string } | undefined;
  Review: { draftIds: string[] };
  AdjustLocation: { draftId: string };
  ReportDetail: { reportId: string };
  Photo: { reportId: string };
  EditProfile: { field: ProfileField };
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
