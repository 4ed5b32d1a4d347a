export type ReportStatus = 'draft' | 'analyzing' | 'ready' | 'submitting' | 'submitted' | 'failed';

export type ReportEvent =
  'start_analysis' | 'finish_analysis' | 'submit' | 'accept' | 'reject' | 'edit';

const TRANSITIONS: Record<ReportStatus, Partial<Record<ReportEvent, ReportStatus>>> = {
  draft: { start_analysis: 'analyzing' },
  analyzing: { finish_analysis: 'ready' },
  ready: { submit: 'submitting', start_analysis: 'analyzing' },
  submitting: { accept: 'submitted', reject: 'failed' },
  submitted: {},
  failed: { submit: 'submitting', edit: 'ready' },
};

/** An `event` that `status` does not allow, such as a second tap on Submit, changes nothing. */
export function getNextStatus(status: ReportStatus, event: ReportEvent): ReportStatus {
  return TRANSITIONS[status][event] ?? status;
}

export function isEditableStatus(status: ReportStatus): boolean {
  return status === 'draft' || status === 'analyzing' || status === 'ready';
}
