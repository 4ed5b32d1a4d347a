import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar, Phone, Siren, Users } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { EMERGENCY_PHONE } from '@/domain/links';
import { isOldPhoto } from '@/domain/photo-metadata';
import type { UnsentReport } from '@/domain/unsent-report';
import { formatDate } from '@/i18n/format-date';
import { openDialer } from '@/services/external-apps';

export function PhotoNotices({ draft }: { draft: UnsentReport }): ReactNode {
  const { t } = useTranslation();
  const { analysis, capturedAt } = draft;

  return (
    <>
      {analysis?.isEmergency && (
        <Notice
          tone="error"
          icon={Siren}
          title={t('review.emergencyTitle')}
          message={t('review.emergencyMessage')}
          action={{
            label: t('common.call911'),
            icon: Phone,
            onPress: () => openDialer(EMERGENCY_PHONE),
          }}
        />
      )}
      {analysis?.hasPeople && <Notice tone="warning" icon={Users} message={t('review.people')} />}
      {capturedAt && isOldPhoto(capturedAt) && (
        <Notice
          tone="info"
          icon={Calendar}
          message={t('review.oldPhoto', { date: formatDate(capturedAt) })}
        />
      )}
    </>
  );
}
