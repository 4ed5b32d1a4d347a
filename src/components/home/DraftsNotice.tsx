import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pencil } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { isEditableStatus } from '@/domain/report-status';
import { useUnsentReports } from '@/hooks/useUnsentReports';

export function DraftsNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftIds = useUnsentReports()
    .filter(({ status }) => isEditableStatus(status))
    .map(({ id }) => id);

  if (draftIds.length === 0) return null;
  return (
    <Notice
      tone="primary"
      icon={Pencil}
      message={t('home.drafts', { count: draftIds.length })}
      action={{
        label: t('home.resume'),
        onPress: () => navigation.navigate('Review', { draftIds }),
      }}
    />
  );
}
