import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink, TriangleAlert } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { getOfficialFormUrl } from '@/domain/links';
import type { ReportView } from '@/domain/report-view';
import { openBrowser } from '@/services/external-apps';

export function FailureNotice({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const { stored, sendErrorCode } = report;

  if (!stored?.errorCode) {
    const message = t(`errors.${sendErrorCode ?? 'internal_error'}`);
    return (
      <Notice
        tone="error"
        icon={TriangleAlert}
        title={t('detail.failure.notSentTitle')}
        message={message}
      />
    );
  }

  const { errorCode, errorMessage } = stored;
  const message = t(`detail.failure.${errorCode}.message`);
  const hasCityMessage = errorCode === 'city_rejected' && errorMessage !== null;
  const officialFormAction = {
    label: t('detail.openOfficialForm'),
    icon: ExternalLink,
    onPress: (): void => openBrowser(getOfficialFormUrl(stored)),
  };

  return (
    <Notice
      tone="error"
      icon={TriangleAlert}
      title={t(`detail.failure.${errorCode}.title`)}
      message={
        hasCityMessage ? t('detail.quotedMessage', { quote: errorMessage, message }) : message
      }
      action={errorCode === 'city_access_refused' ? officialFormAction : undefined}
    />
  );
}
