import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { z } from 'zod';
import { type Language, languageSchema } from '../src/http/schemas.js';
import type { ModelAnswer } from '../src/modules/analysis/model-answer.js';
import { createUserPrompt } from '../src/modules/analysis/prompts.js';
import { createSceneMatcher } from './fake-vision-matcher.js';
import type { Scene } from './fake-vision-scenes.js';
import { listenOnLoopback } from './loopback.js';

export const MODEL_FAULTS = [
  'delay_30s',
  'delay_3s',
  'http_500',
  'unknown_code',
  'no_problem',
  'medium_confidence',
  'low_confidence',
  'emergency',
  'people',
] as const;

export type ModelFault = (typeof MODEL_FAULTS)[number];

interface Behavior {
  delayMs?: number;
  errorStatus?: number;
  answerOverrides?: Partial<ModelAnswer>;
}

const BEHAVIORS: Record<ModelFault, Behavior> = {
  delay_30s: { delayMs: 30_000 },
  delay_3s: { delayMs: 3000 },
  http_500: { errorStatus: 500 },
  unknown_code: { answerOverrides: { serviceCode: 'input:Unlisted Service' } },
  no_problem: {
    answerOverrides: {
      serviceCode: null,
      attributes: [],
      englishDescription: '',
      translatedDescription: '',
    },
  },
  medium_confidence: { answerOverrides: { confidence: 0.65 } },
  low_confidence: { answerOverrides: { confidence: 0.3 } },
  emergency: { answerOverrides: { isEmergency: true } },
  people: { answerOverrides: { hasPeople: true } },
};

const chatRequestSchema = z.object({
  messages: z.tuple([
    z.object({ role: z.literal('system') }),
    z.object({
      content: z.tuple([
        z.object({ image_url: z.object({ url: z.string() }) }),
        z.object({ text: z.string() }),
      ]),
    }),
  ]),
});

export interface FakeVision {
  /** The value for VISION_URL. Any key and model name are accepted. */
  url: string;
  getFault: () => ModelFault | null;
  /** Applies `fault` to every later call. */
  setFault: (fault: ModelFault | null) => void;
  /** Counts the calls that are neither answered nor aborted. */
  getPendingCallCount: () => number;
  close: () => Promise<void>;
}

/** Starts an OpenAI-compatible server that answers with the text of the most similar sample scene. */
export async function startFakeVision(): Promise<FakeVision> {
  const findSimilarScene = await createSceneMatcher();
  let fault: ModelFault | null = null;
  let pendingCallCount = 0;

  const app = express()
    .use(express.json({ limit: '5mb' }))
    .use((_request, response, next) => {
      const timer = setTimeout(next, getBehavior(fault).delayMs);
      pendingCallCount += 1;
      response.on('close', () => {
        clearTimeout(timer);
        pendingCallCount -= 1;
      });
    })
    .post('/chat/completions', async (request, response) => {
      const { errorStatus, answerOverrides } = getBehavior(fault);
      if (errorStatus) {
        response.status(errorStatus).json({ error: { message: 'The fake model failed' } });
        return;
      }
      const { jpeg, language } = parseChatRequest(request.body);
      const answer = {
        ...createAnswer(await findSimilarScene(jpeg), language),
        ...answerOverrides,
      };
      response.json(createChatCompletion(JSON.stringify(answer)));
    });
  const server = createServer(app);

  return {
    url: await listenOnLoopback(server),
    getFault: () => fault,
    setFault(nextFault) {
      fault = nextFault;
    },
    getPendingCallCount: () => pendingCallCount,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function createChatCompletion(content: string | null, finishReason = 'stop'): object {
  return { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] };
}

function getBehavior(fault: ModelFault | null): Behavior {
  return fault ? BEHAVIORS[fault] : {};
}

function parseChatRequest(body: unknown): { jpeg: Buffer; language: Language } {
  const [imagePart, textPart] = chatRequestSchema.parse(body).messages[1].content;
  const base64 = imagePart.image_url.url.replace('data:image/jpeg;base64,', '');
  const language = languageSchema.options.find(
    (option) => createUserPrompt(option) === textPart.text,
  );
  return { jpeg: Buffer.from(base64, 'base64'), language: languageSchema.parse(language) };
}

function createAnswer(scene: Scene, language: Language): ModelAnswer {
  return {
    englishDescription: scene.descriptions.en,
    serviceCode: scene.serviceCode,
    attributes: Object.entries(scene.attributes).map(([code, key]) => ({ code, key })),
    confidence: 0.93,
    isEmergency: false,
    hasPeople: false,
    translatedDescription: language === 'en' ? '' : scene.descriptions[language],
  };
}
