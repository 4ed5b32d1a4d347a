import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EyeOff, TriangleAlert, User } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { requiresReporterContact } from '@/domain/service-rules';
import type { UnsentReport } from '@/domain/unsent-report';
import { useServiceType } from '@/hooks/useServiceTypes';
import { setDraftAnonymous } from '@/services/drafts/edit-draft';

export function AnonymousSection({ draft }: { draft: UnsentReport }): ReactNode {
  const { t } = useTranslation();
  const service = useServiceType(draft.serviceCode);

  return (
    <>
      <View className="-mx-4 -my-1.5">
        <SwitchRow
          label={t('common.submitAnonymously')}
          icon={EyeOff}
          value={draft.anonymous}
          onChange={(anonymous) => setDraftAnonymous(draft.id, anonymous)}
        />
      </View>
      {!draft.anonymous && <Notice tone="neutral" icon={User} message={t('review.identified')} />}
      {draft.anonymous && service && requiresReporterContact(service) && (
        <Notice tone="warning" icon={TriangleAlert} message={t('review.anonymousParking')} />
      )}
    </>
  );
}
