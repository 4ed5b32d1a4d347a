import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TriangleAlert } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { useHasStorageError } from '@/hooks/useDeviceState';

export function StorageNotice(): ReactNode {
  const { t } = useTranslation();
  const hasStorageError = useHasStorageError();

  if (!hasStorageError) return null;
  return <Notice tone="error" icon={TriangleAlert} message={t('common.storageFull')} />;
}
