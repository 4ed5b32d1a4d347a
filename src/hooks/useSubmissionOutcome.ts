import { useEffect, useState } from 'react';

import type { ReportStatus } from '@/domain/report-status';
import { playHaptic } from '@/services/haptics';

type SubmissionOutcome = 'success' | 'failure';

const OUTCOMES: Partial<Record<ReportStatus, SubmissionOutcome>> = {
  submitted: 'success',
  failed: 'failure',
};

/** How a submission ended while the screen was open, with a haptic at that moment. */
export function useSubmissionOutcome(status: ReportStatus): SubmissionOutcome | undefined {
  const [wasSubmitting, setWasSubmitting] = useState(false);
  if (status === 'submitting' && !wasSubmitting) setWasSubmitting(true);
  const outcome = wasSubmitting ? OUTCOMES[status] : undefined;

  useEffect(() => {
    if (outcome) playHaptic(outcome);
  }, [outcome]);

  return outcome;
}
