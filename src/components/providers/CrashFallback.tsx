import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshCw, TriangleAlert } from '@/components/ui/icons';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common.tryAgain'), icon: RefreshCw, onPress: resetErrorBoundary }}
    />
  );
}
