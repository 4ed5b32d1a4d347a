import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { EyeOff, Phone, User as UserIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatPhone } from '@/domain/account-input';
import type { User } from '@/domain/api-types';
import { useAccountUpdate } from '@/hooks/useAccount';
import { getErrorMessage } from '@/services/error-message';

export function ReporterSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountUpdate = useAccountUpdate();
  const pendingUpdate = accountUpdate.isPending ? accountUpdate.variables : {};

  return (
    <Section title={t('settings.reporterSection')}>
      <Card>
        <SwitchRow
          label={t('common.submitAnonymously')}
          icon={EyeOff}
          value={pendingUpdate.anonymousDefault ?? user.anonymousDefault}
          onChange={(anonymousDefault) => accountUpdate.mutate({ anonymousDefault })}
        />
        <SettingsRow
          label={t('settings.displayName.label')}
          icon={UserIcon}
          value={user.displayName ?? t('common.optional')}
          onPress={() => navigation.navigate('EditProfile', { field: 'displayName' })}
        />
        <SettingsRow
          label={t('settings.phone.label')}
          icon={Phone}
          value={user.phone ? formatPhone(user.phone) : t('common.optional')}
          onPress={() => navigation.navigate('EditProfile', { field: 'phone' })}
        />
      </Card>
      {accountUpdate.error && <FieldError message={getErrorMessage(accountUpdate.error)} />}
    </Section>
  );
}
