import type { RequestHandler } from 'express';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createChatCompletion } from '../../dev/fake-vision.js';
import { createVisionClient } from '../../src/clients/vision-client.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { createImage } from '../support/photos.js';

const jpeg = await createImage().jpeg().toBuffer();
const REQUEST = {
  systemPrompt: 'System text',
  userPrompt: 'User text',
  jpeg,
  outputSchema: z.object({ color: z.enum(['red']) }),
};

async function createClient(handler: RequestHandler, timeoutMs?: number) {
  const { url, requests } = await startLoopbackServer(handler);
  const config = { VISION_URL: `${url}/v1`, VISION_API_KEY: 'key', VISION_MODEL: 'model' };
  return { client: createVisionClient(config, timeoutMs), requests };
}

function createAnswerHandler(content: string | null, finishReason?: string): RequestHandler {
  return (_request, response) => response.json(createChatCompletion(content, finishReason));
}

it('calls the configured endpoint and model with the key', async () => {
  const { client, requests } = await createClient(createAnswerHandler('{}'));

  await client.generateJson(REQUEST);

  expect(requests[0].url).toBe('/v1/chat/completions');
  expect(requests[0].headers.authorization).toBe('Bearer key');
  expect(requests[0].body.model).toBe('model');
});

it('sends the prompts with the photo inline', async () => {
  const { client, requests } = await createClient(createAnswerHandler('{}'));

  await client.generateJson(REQUEST);

  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  expect(requests[0].body.messages).toMatchObject([
    { role: 'system', content: 'System text' },
    { role: 'user', content: [{ image_url: { url } }, { text: 'User text' }] },
  ]);
});

it('sends outputSchema as a strict JSON schema', async () => {
  const { client, requests } = await createClient(createAnswerHandler('{}'));

  await client.generateJson(REQUEST);

  expect(requests[0].body.response_format.json_schema).toMatchObject({
    strict: true,
    schema: {
      properties: { color: { enum: ['red'] } },
      required: ['color'],
      additionalProperties: false,
    },
  });
});

it.each(['{"color":"red"}', '```json\n{"color":"red"}\n```'])(
  'parses the answer %j',
  async (content) => {
    const { client } = await createClient(createAnswerHandler(content));

    expect(await client.generateJson(REQUEST)).toEqual({ color: 'red' });
  },
);

it.each([
  ['prose', createAnswerHandler('The color is red.')],
  ['truncated JSON', createAnswerHandler('{"color":"r', 'length')],
  ['a refusal', createAnswerHandler(null, 'content_filter')],
])('rejects %s', async (_kind, handler) => {
  const { client } = await createClient(handler);

  await expect(client.generateJson(REQUEST)).rejects.toThrow(/No (object|output) generated/);
});

it('retries a server error once', async () => {
  const { client, requests } = await createClient((_request, response) =>
    response.set('Retry-After', '0').sendStatus(500),
  );

  await expect(client.generateJson(REQUEST)).rejects.toThrow('Internal Server Error');

  expect(requests).toHaveLength(2);
});

it('aborts a call that exceeds timeoutMs', async () => {
  const { client } = await createClient(() => {}, 50);

  await expect(client.generateJson(REQUEST)).rejects.toHaveProperty('name', 'TimeoutError');
});
