import type { Analysis } from '@/domain/api-types';
import type { UnsentReport } from '@/domain/unsent-report';

const MIN_HIGH_CONFIDENCE = 0.8;
const MIN_MEDIUM_CONFIDENCE = 0.5;

export type ConfidenceLevel = 'high' | 'medium' | 'low';

/** The changes that `analysis` makes to `draft`. It fills only what the user left empty. */
export function mergeAnalysis(draft: UnsentReport, analysis: Analysis): Partial<UnsentReport> {
  const serviceCode = draft.serviceCode ?? analysis.serviceCode;
  const proposedAttributes = serviceCode === analysis.serviceCode ? analysis.attributes : {};
  return {
    analysis,
    serviceCode,
    attributes: { ...proposedAttributes, ...draft.attributes },
    description: draft.description.trim() ? draft.description : analysis.description,
  };
}

export function isAnalysisInProgress({ status }: UnsentReport): boolean {
  return status === 'draft' || status === 'analyzing';
}

export function needsAnalysis(draft: UnsentReport): boolean {
  const hasResult = draft.analysis !== null && draft.analysis.outcome !== 'failed';
  const hasEmptyField = !draft.serviceCode || !draft.description.trim();
  return draft.status === 'ready' && hasEmptyField && !hasResult;
}

/** Null unless the draft still has the category that the model chose. */
export function getConfidenceLevel(draft: UnsentReport): ConfidenceLevel | null {
  const { analysis, serviceCode } = draft;
  if (!serviceCode || analysis?.serviceCode !== serviceCode || analysis.confidence === null) {
    return null;
  }
  if (analysis.confidence >= MIN_HIGH_CONFIDENCE) return 'high';
  return analysis.confidence >= MIN_MEDIUM_CONFIDENCE ? 'medium' : 'low';
}
