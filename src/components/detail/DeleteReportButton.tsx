import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Trash } from '@/components/ui/icons';
import type { ReportView } from '@/domain/report-view';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { deleteReport } from '@/services/reports/report-actions';
import { showToast } from '@/services/toast';

interface DeleteReportButtonProps {
  report: ReportView;
  onDeleted: () => void;
}

export function DeleteReportButton({ report, onDeleted }: DeleteReportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  // On some phones this button appears where Submit just was.
  const isGuarded = useDoubleTapGuard(report.status === 'submitting');
  const stage = report.status === 'submitted' ? 'submitted' : 'unsent';

  function confirmDeletion(): void {
    deleteReport(report.id);
    showToast('success', t(`detail.deleted.${stage}`));
    onDeleted();
  }

  return (
    <View pointerEvents={isGuarded ? 'none' : 'auto'}>
      <Button
        label={t('detail.delete')}
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('detail.deleteTitle')}
        message={t(`detail.deleteMessages.${stage}`)}
        confirmLabel={t('detail.deleteConfirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
