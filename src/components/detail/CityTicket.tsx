import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusHistory } from '@/components/detail/StatusHistory';
import { SupervisorNotice } from '@/components/detail/SupervisorNotice';
import { TrackingCard } from '@/components/detail/TrackingCard';
import { Button } from '@/components/ui/Button';
import { RotateCcw } from '@/components/ui/icons';
import type { Report } from '@/domain/api-types';
import { isOverdue } from '@/domain/report-progress';

/** What the city has done with a submitted report, and how to follow up. */
export function CityTicket({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <TrackingCard report={report} />
      {isOverdue(report) && <SupervisorNotice report={report} />}
      <StatusHistory report={report} />
      {report.cityStatus === 'closed' && (
        <Button
          label={t('detail.reportAgain')}
          icon={RotateCcw}
          variant="secondary"
          onPress={() => navigation.navigate('Camera', { previousReportId: report.id })}
        />
      )}
    </>
  );
}
