import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Camera, Pencil, RefreshCw } from '@/components/ui/icons';
import type { ReportView } from '@/domain/report-view';
import { editReport, retryReport } from '@/services/reports/report-actions';

/** The next step after a report has failed, or has just been accepted. */
export function ReportFooter({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(): void {
    editReport(report);
    navigation.dispatch(StackActions.replace('Review', { draftIds: [report.id] }));
  }

  return (
    <Footer>
      {report.status === 'failed' ? (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label={t('detail.edit')}
            icon={Pencil}
            variant="secondary"
            className="grow"
            onPress={openEditor}
          />
          <Button
            label={t('detail.retry')}
            icon={RefreshCw}
            className="grow"
            onPress={() => retryReport(report)}
          />
        </View>
      ) : (
        <Button
          label={t('detail.reportAnother')}
          icon={Camera}
          onPress={() => navigation.dispatch(StackActions.replace('Camera'))}
        />
      )}
    </Footer>
  );
}
