import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { User } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';

export function SignInNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      tone="primary"
      icon={User}
      message={message}
      action={{ label: t('common.signIn'), onPress: () => navigation.navigate('Welcome') }}
    />
  );
}
