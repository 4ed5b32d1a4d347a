import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { FAILED_ANALYSIS } from '../../src/modules/analysis/analysis-schemas.js';
import { analyzePhoto } from '../../src/modules/analysis/analyze-photo.js';
import { createOutputSchema } from '../../src/modules/analysis/model-answer.js';
import { createSystemPrompt } from '../../src/modules/analysis/prompts.js';

function createAttribute(code: string, datatype: string, keys: string[] = []) {
  const values = keys.map((key) => ({ key, name: key }));
  return { code, description: code, datatype, variable: true, values };
}

function createService(code: string, attributes: object[]) {
  return { code, name: `Name of ${code}`, keywords: [], attributes };
}

const SERVICES = [
  createService('parking', [
    createAttribute('violation.type', 'singlevaluelist', ['bike_lane', 'other']),
    createAttribute('blocks', 'multivaluelist', ['ramp', 'door']),
    createAttribute('txtReg', 'string'),
  ]),
  createService('graffiti', [createAttribute('surface', 'singlevaluelist', ['wall', 'other'])]),
];

const ENGLISH_TEXT = 'A van blocks the bike lane.';
const SPANISH_TEXT = 'Una camioneta bloquea la ciclovía.';
const ANSWER = {
  englishDescription: ENGLISH_TEXT,
  serviceCode: 'parking',
  attributes: [],
  confidence: 0.9,
  isEmergency: false,
  hasPeople: false,
  translatedDescription: '',
};

function analyzeAnswer(fields: object, language = 'en') {
  const visionClient = { generateJson: async () => ({ ...ANSWER, ...fields }) };
  return analyzePhoto(visionClient, { jpeg: Buffer.alloc(0), services: SERVICES, language });
}

describe('the request', () => {
  it('limits serviceCode to the cached codes or null', () => {
    const { properties } = z.toJSONSchema(createOutputSchema(SERVICES));

    expect(properties.serviceCode.anyOf).toEqual([
      { type: 'string', enum: ['parking', 'graffiti'] },
      { type: 'null' },
    ]);
  });

  it('limits attributes to the distinct codes and keys of list attributes', () => {
    const { properties } = z.toJSONSchema(createOutputSchema(SERVICES));

    expect(properties.attributes.items.properties).toMatchObject({
      code: { enum: ['violation.type', 'blocks', 'surface'] },
      key: { enum: ['bike_lane', 'other', 'ramp', 'door', 'wall'] },
    });
  });

  it('omits attributes from the schema when no service has a list attribute', () => {
    const { properties } = z.toJSONSchema(createOutputSchema([createService('posting', [])]));

    expect(properties).not.toHaveProperty('attributes');
  });

  it.each(SERVICES)('gives the name of $code in the prompt', ({ code, name }) => {
    expect(createSystemPrompt(SERVICES)).toContain(`"serviceCode":"${code}","name":"${name}"`);
  });

  it('omits free-text attributes from the prompt', () => {
    expect(createSystemPrompt(SERVICES)).not.toContain('txtReg');
  });

  it('is not sent while the service list is empty', async () => {
    const generateJson = vi.fn();

    const analysis = analyzePhoto({ generateJson }, { services: [], language: 'en' });

    await expect(analysis).rejects.toThrow('services is empty');
    expect(generateJson).not.toHaveBeenCalled();
  });
});

describe('the answer', () => {
  it.each([
    ['violation.type', ['bike_lane', 'other'], 'bike_lane'],
    ['blocks', ['ramp', 'door', 'ramp'], ['ramp', 'door']],
  ])('gives %s a value of its datatype', async (code, keys, expectedValue) => {
    const analysis = await analyzeAnswer({ attributes: keys.map((key) => ({ code, key })) });

    expect(analysis.attributes).toEqual({ [code]: expectedValue });
  });

  it.each([
    ['a license plate', [{ code: 'txtReg', key: '8ABC123' }]],
    ['an unlisted key', [{ code: 'violation.type', key: 'wall' }]],
    ["another service's attribute", [{ code: 'surface', key: 'wall' }]],
    ['attributes that are not an array', { 'violation.type': 'bike_lane' }],
  ])('is drafted without %s', async (_kind, attributes) => {
    const analysis = await analyzeAnswer({ attributes });

    expect(analysis.outcome).toBe('drafted');
    expect(analysis.attributes).toEqual({});
  });

  it.each([85, -1, 'high'])('is drafted without the invalid confidence %j', async (confidence) => {
    const analysis = await analyzeAnswer({ confidence });

    expect(analysis).toMatchObject({ outcome: 'drafted', confidence: null });
  });

  it.each([
    ['es', SPANISH_TEXT, { description: SPANISH_TEXT, englishDescription: ENGLISH_TEXT }],
    ['es', ' ', { description: ENGLISH_TEXT, englishDescription: null }],
    ['en', SPANISH_TEXT, { description: ENGLISH_TEXT, englishDescription: null }],
  ])('for %s with the translation %j gives %j', async (language, translation, expectedFields) => {
    const analysis = await analyzeAnswer({ translatedDescription: translation }, language);

    expect(analysis).toMatchObject(expectedFields);
  });

  it.each([
    [null, 'no_problem'],
    ['fire', 'failed'],
  ])('with serviceCode %j keeps only the safety flags', async (serviceCode, outcome) => {
    const flags = { isEmergency: true, hasPeople: true };

    const analysis = await analyzeAnswer({ serviceCode, ...flags });

    expect(analysis).toEqual({ ...FAILED_ANALYSIS, outcome, ...flags });
  });

  it('is rejected when englishDescription is missing', async () => {
    await expect(analyzeAnswer({ englishDescription: undefined })).rejects.toThrow(z.ZodError);
  });
});
