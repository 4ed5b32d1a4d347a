import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudOff } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useDeviceState';

export function OfflineNotice({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return <Notice tone="warning" icon={CloudOff} message={message ?? t('common.offline')} />;
}
