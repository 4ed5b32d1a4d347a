import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInNotice } from '@/components/auth/SignInNotice';
import { Clock, ScanSearch } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { needsAnalysis } from '@/domain/draft-analysis';
import type { UnsentReport } from '@/domain/unsent-report';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useDeviceState';
import { analyzeDraft } from '@/services/drafts/analyze-draft';

/** Explains why the model has not filled the draft. */
export function AnalysisNotice({ draft }: { draft: UnsentReport }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const outcome = draft.analysis?.outcome;
  // On iOS this announcement would cut off that of a safety warning.
  const hasSafetyWarning = draft.analysis?.isEmergency || draft.analysis?.hasPeople;
  useAnnouncement(outcome === 'drafted' && !hasSafetyWarning ? t('review.analysisFinished') : null);

  if (outcome === 'no_problem') {
    return <Notice tone="warning" icon={ScanSearch} message={t('review.notices.no_problem')} />;
  }
  if (!needsAnalysis(draft)) return null;
  if (!draft.userId) return <SignInNotice message={t('review.notices.guest')} />;
  if (!isOnline) return <OfflineNotice message={t('review.notices.offline')} />;
  if (draft.errorCode === 'rate_limited') {
    return <Notice tone="warning" icon={Clock} message={t('review.notices.limit')} />;
  }
  return (
    <RetryNotice message={t('review.notices.failed')} onRetry={() => void analyzeDraft(draft.id)} />
  );
}
