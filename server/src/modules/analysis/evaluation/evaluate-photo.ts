import type { VisionClient } from '../../../clients/vision-client.js';
import type { ServiceType } from '../../service-types/service-type-schemas.js';
import { analyzePhoto } from '../analyze-photo.js';
import type { LabelledPhoto } from './labelled-photos.js';

export interface PhotoEvaluation {
  verdict: 'correct' | 'wrong' | 'failed';
  latencyMs: number;
  /** The model's draft, or the reason for its failure. */
  detail: string;
}

interface EvaluationSummary {
  photoCount: number;
  correctCount: number;
  failedCount: number;
  accuracyPercent: number;
  medianLatencyMs: number;
  p95LatencyMs: number;
}

/** Runs the production analysis on one photo and compares its category with the label. */
export async function evaluatePhoto(
  visionClient: VisionClient,
  services: ServiceType[],
  { jpeg, expectedServiceCode }: LabelledPhoto,
): Promise<PhotoEvaluation> {
  const startMs = performance.now();
  const createEvaluation = (
    verdict: PhotoEvaluation['verdict'],
    detail: string,
  ): PhotoEvaluation => ({
    verdict,
    detail,
    latencyMs: Math.round(performance.now() - startMs),
  });

  try {
    const analysis = await analyzePhoto(visionClient, { jpeg, services, language: 'en' });
    const { outcome, serviceCode, confidence, description } = analysis;
    if (outcome === 'failed') return createEvaluation('failed', 'serviceCode is not in the list');
    return createEvaluation(
      serviceCode === expectedServiceCode ? 'correct' : 'wrong',
      outcome === 'drafted' ? `${serviceCode} (${confidence}) ${description}` : 'No problem',
    );
  } catch (error) {
    return createEvaluation('failed', String(error));
  }
}

/** A failed call counts as incorrect, because the resident gets no draft. */
export function summarizeEvaluations(evaluations: PhotoEvaluation[]): EvaluationSummary {
  const photoCount = evaluations.length;
  const correctCount = evaluations.filter(({ verdict }) => verdict === 'correct').length;
  const latenciesMs = evaluations.map(({ latencyMs }) => latencyMs).sort((a, b) => a - b);
  const getPercentile = (rank: number): number =>
    latenciesMs[Math.ceil(rank * photoCount) - 1] ?? 0;
  return {
    photoCount,
    correctCount,
    failedCount: evaluations.filter(({ verdict }) => verdict === 'failed').length,
    accuracyPercent: Math.round((1000 * correctCount) / photoCount) / 10,
    medianLatencyMs: getPercentile(0.5),
    p95LatencyMs: getPercentile(0.95),
  };
}
