import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Landmark, Mail } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { Report } from '@/domain/api-types';
import { getSupervisorMailUrl } from '@/domain/supervisor-mail';
import { useContacts } from '@/hooks/useContacts';
import { openMailApp } from '@/services/external-apps';

export function SupervisorNotice({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { district, cityRequestId } = report;
  const email = useContacts().find(
    (contact) => contact.kind === 'supervisor' && contact.district === district,
  )?.email;

  if (!email || !cityRequestId) return null;
  return (
    <Notice
      tone="info"
      icon={Landmark}
      title={t('detail.overdueTitle')}
      message={t('detail.overdueMessage', { district })}
      action={{
        label: t('detail.emailSupervisor'),
        icon: Mail,
        onPress: () => openMailApp(getSupervisorMailUrl(email, report, cityRequestId)),
      }}
    />
  );
}
