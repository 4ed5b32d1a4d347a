import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AcceptedBanner } from '@/components/detail/AcceptedBanner';
import { CityTicket } from '@/components/detail/CityTicket';
import { DeleteReportButton } from '@/components/detail/DeleteReportButton';
import { FailureNotice } from '@/components/detail/FailureNotice';
import { PendingNotice } from '@/components/detail/PendingNotice';
import { ReportFields } from '@/components/detail/ReportFields';
import { ReportFooter } from '@/components/detail/ReportFooter';
import { ReportHeading } from '@/components/detail/ReportHeading';
import { PhotoPage } from '@/components/reports/PhotoPage';
import type { IconAction } from '@/components/ui/IconButton';
import { ChevronLeft, Share } from '@/components/ui/icons';
import { getOfficialTicketUrl } from '@/domain/links';
import type { ReportView } from '@/domain/report-view';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useReportTitle } from '@/hooks/useServiceTypes';
import { useStatusRefresh } from '@/hooks/useStatusRefresh';
import { useSubmissionOutcome } from '@/hooks/useSubmissionOutcome';
import { shareText } from '@/services/external-apps';

interface ReportDetailProps {
  report: ReportView;
  onDeleted: () => void;
}

export function ReportDetail({ report, onDeleted }: ReportDetailProps): ReactNode {
  const { id, status, stored } = report;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const category = useReportTitle(report);
  const refreshControl = useRefreshControl(useStatusRefresh(stored?.id), insets.top);
  const isJustAccepted = useSubmissionOutcome(status) === 'success';

  function createShareAction(number: string): IconAction {
    const message = t('detail.shareMessage', {
      category,
      number,
      url: getOfficialTicketUrl(number),
    });
    return { label: t('detail.share'), icon: Share, onPress: () => shareText(message) };
  }

  return (
    <PhotoPage
      layout="regular"
      reportId={id}
      photo={report.photo}
      leadingAction={{
        label: t('common.back'),
        icon: ChevronLeft,
        onPress: () => navigation.goBack(),
      }}
      trailingAction={stored?.cityRequestId ? createShareAction(stored.cityRequestId) : undefined}
      refreshControl={refreshControl}
      footer={(status === 'failed' || isJustAccepted) && <ReportFooter report={report} />}
    >
      <ReportHeading report={report} />
      {status === 'submitting' && <PendingNotice report={report} />}
      {status === 'failed' && <FailureNotice report={report} />}
      {isJustAccepted && <AcceptedBanner />}
      {stored?.status === 'submitted' && <CityTicket report={stored} />}
      <ReportFields report={report} />
      <DeleteReportButton report={report} onDeleted={onDeleted} />
    </PhotoPage>
  );
}
