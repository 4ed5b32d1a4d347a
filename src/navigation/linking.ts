import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/navigation/types';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['fogline://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: 'home', MyReports: 'reports', Contacts: 'contacts', Settings: 'settings' },
      },
      ReportDetail: 'reports/:reportId',
    },
  },
};
