import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInNotice } from '@/components/auth/SignInNotice';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { AppSettings } from '@/components/settings/AppSettings';
import { ReporterSettings } from '@/components/settings/ReporterSettings';
import { TabHeader } from '@/components/ui/TabHeader';
import { TabPage } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <TabPage>
      <TabHeader
        title={t('settings.title')}
        subtitle={
          <Text variant="caption" color="textSecondary">
            {user?.email ?? t('settings.guest')}
          </Text>
        }
      />
      {user ? (
        <ReporterSettings user={user} />
      ) : (
        <SignInNotice message={t('settings.guestMessage')} />
      )}
      <AppSettings />
      {user && <AccountSettings user={user} />}
      <Text variant="caption" color="textSecondary" className="text-center">
        {t('common.disclaimer')}
      </Text>
    </TabPage>
  );
}
