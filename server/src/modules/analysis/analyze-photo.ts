import type { VisionClient } from '../../clients/vision-client.js';
import type { Language } from '../../http/schemas.js';
import type { ServiceType } from '../service-types/service-type-schemas.js';
import { type Analysis, FAILED_ANALYSIS } from './analysis-schemas.js';
import { toAttributeValues } from './list-attributes.js';
import { createOutputSchema, type ModelAnswer, modelAnswerSchema } from './model-answer.js';
import { createSystemPrompt, createUserPrompt } from './prompts.js';

interface AnalysisInput {
  jpeg: Buffer;
  services: ServiceType[];
  language: Language;
  signal?: AbortSignal;
}

/** Drafts a request with one model call. Rejects if the call fails or its answer is unreadable. */
export async function analyzePhoto(
  visionClient: VisionClient,
  { jpeg, services, language, signal }: AnalysisInput,
): Promise<Analysis> {
  if (services.length === 0) throw new Error('services is empty, so no code can be chosen');
  const answer = await visionClient.generateJson({
    systemPrompt: createSystemPrompt(services),
    userPrompt: createUserPrompt(language),
    outputSchema: createOutputSchema(services),
    jpeg,
    signal,
  });
  return toAnalysis(modelAnswerSchema.parse(answer), services, language);
}

function toAnalysis(answer: ModelAnswer, services: ServiceType[], language: Language): Analysis {
  // The safety flags apply without a draft too: a fire has no 311 category.
  const flags = { isEmergency: answer.isEmergency, hasPeople: answer.hasPeople };
  const service = services.find(({ code }) => code === answer.serviceCode);
  if (!service) {
    const outcome = answer.serviceCode === null ? 'no_problem' : 'failed';
    return { ...FAILED_ANALYSIS, ...flags, outcome };
  }

  const isTranslated = language !== 'en' && answer.translatedDescription !== '';
  return {
    outcome: 'drafted',
    serviceCode: service.code,
    description: isTranslated ? answer.translatedDescription : answer.englishDescription,
    englishDescription: isTranslated ? answer.englishDescription : null,
    confidence: answer.confidence,
    attributes: toAttributeValues(service, answer.attributes),
    ...flags,
  };
}
