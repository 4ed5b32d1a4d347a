import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TriangleAlert } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), onPress: onRetry };

  return <Notice tone="warning" icon={TriangleAlert} message={message} action={action} />;
}
