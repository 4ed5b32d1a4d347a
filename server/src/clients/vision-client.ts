import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import {
  extractJsonMiddleware,
  generateText,
  jsonSchema,
  Output,
  wrapLanguageModel,
  zodSchema,
} from 'ai';
import type { z } from 'zod';
import type { Config } from '../config.js';

// Below the app's 20 s timeout, so that the app receives a response.
const DEFAULT_TIMEOUT_MS = 19_000;

interface VisionRequest {
  systemPrompt: string;
  userPrompt: string;
  jpeg: Buffer;
  /** Sent as a strict JSON schema. Not every vendor enforces it, so the caller validates. */
  outputSchema: z.ZodObject;
  signal?: AbortSignal;
}

export interface VisionClient {
  /** Returns the model's answer as parsed JSON. The timeout covers one retry. */
  generateJson: (request: VisionRequest) => Promise<unknown>;
}

/** Creates a client for any OpenAI-compatible chat completions endpoint. */
export function createVisionClient(
  config: Pick<Config, 'VISION_URL' | 'VISION_API_KEY' | 'VISION_MODEL'>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): VisionClient {
  const provider = createOpenAICompatible({
    name: 'vision',
    baseURL: config.VISION_URL,
    apiKey: config.VISION_API_KEY,
    supportsStructuredOutputs: true,
  });
  const model = wrapLanguageModel({
    model: provider(config.VISION_MODEL),
    middleware: extractJsonMiddleware(), // Some models put their JSON in a Markdown code fence.
  });

  return {
    async generateJson({ systemPrompt, userPrompt, jpeg, outputSchema, signal }) {
      const { output } = await generateText({
        model,
        system: systemPrompt,
        messages: [
          {
            role: 'user',
            content: [
              { type: 'image', image: jpeg, mediaType: 'image/jpeg' },
              { type: 'text', text: userPrompt },
            ],
          },
        ],
        output: Output.object({ schema: jsonSchema(zodSchema(outputSchema).jsonSchema) }),
        maxRetries: 1,
        timeout: timeoutMs,
        abortSignal: signal,
      });
      return output;
    },
  };
}
