import type { AttributeValues } from '@/domain/api-types';
import { getUnsentReport, updateUnsentReport } from '@/stores/unsentReportsStore';

/** Answers belong to a category, so another category starts from the model's proposal or none. */
export function setDraftCategory(id: string, serviceCode: string): void {
  const draft = getUnsentReport(id);
  if (!draft || draft.serviceCode === serviceCode) return;
  const attributes = draft.analysis?.serviceCode === serviceCode ? draft.analysis.attributes : {};
  updateUnsentReport(id, { serviceCode, attributes });
}

export function setDraftAttribute(id: string, code: string, value: AttributeValues[string]): void {
  updateUnsentReport(id, { attributes: { ...getUnsentReport(id)?.attributes, [code]: value } });
}

export function setDraftDescription(id: string, description: string): void {
  updateUnsentReport(id, { description });
}

export function setDraftAnonymous(id: string, anonymous: boolean): void {
  updateUnsentReport(id, { anonymous });
}
