import { getConfidenceLevel, mergeAnalysis, needsAnalysis } from '@/domain/draft-analysis';
import { validateDescription, validateDraft } from '@/domain/draft-validation';
import { getAttributeAnswers, requiresReporterContact } from '@/domain/service-rules';
import { convertToUnsentReport, createSubmission, FAILED_ANALYSIS } from '@/domain/unsent-report';
import {
  createAnalysis,
  createAttribute,
  createDraft,
  createReport,
  createService,
  MISSION,
  OAKLAND,
} from '../support/factories';

const PHOTO = { id: 'photo-0', photoUrl: 'https://api.example.org/photos/photo-0' };

describe('validateDraft', () => {
  it.each([
    [{}, null],
    [{ status: 'analyzing' }, null],
    [{ status: 'draft' }, 'photo_missing'],
    [{ location: null }, 'pin_missing'],
    [{ location: { ...MISSION, source: 'unconfirmed' } }, 'pin_unconfirmed'],
    [{ location: { ...OAKLAND, source: 'manual' } }, 'outside_city'],
    [{ description: ' \n' }, 'description_missing'],
  ])('answers a draft with %j with %s', (fields, expected) => {
    expect(validateDraft(createDraft(fields), createService())).toBe(expected);
  });

  it('asks for a category when the city no longer lists the chosen one', () => {
    expect(validateDraft(createDraft(), undefined)).toBe('category_missing');
  });

  it.each([
    [{}, undefined, 'attribute_missing'],
    [{}, '  ', 'attribute_missing'],
    [{}, [], 'attribute_missing'],
    [{}, ['wall'], null],
    [{ required: false }, undefined, null],
    [{ variable: false }, undefined, null],
  ])('answers an attribute with %j and the value %j with %s', (fields, value, expected) => {
    const service = createService({
      attributes: [createAttribute({ code: 'surface', ...fields })],
    });

    expect(validateDraft(createDraft({ attributes: { surface: value } }), service)).toBe(expected);
  });
});

describe('validateDescription', () => {
  it.each([
    ['9 letters between spaces', ` ${'a'.repeat(9)} `, 'description_too_short'],
    ['9 decomposed accented letters', 'e\u0301'.repeat(9), 'description_too_short'],
    ['10 Chinese characters', '塗'.repeat(10), null],
    ['4000 emoji', '🗑'.repeat(4000), null],
    ['4001 letters', 'a'.repeat(4001), 'description_too_long'],
  ])('counts %s', (_name, description, expected) => {
    expect(validateDescription(description)).toBe(expected);
  });
});

describe('mergeAnalysis', () => {
  const analysis = createAnalysis({ attributes: { surface: 'wall', offensive: 'no' } });

  it("keeps the user's answers and adds the model's others", () => {
    const { attributes } = mergeAnalysis(
      createDraft({ attributes: { surface: 'pole' } }),
      analysis,
    );

    expect(attributes).toEqual({ surface: 'pole', offensive: 'no' });
  });

  it("drops the model's answers when the user chose another category", () => {
    const { attributes } = mergeAnalysis(createDraft({ serviceCode: 'pothole' }), analysis);

    expect(attributes).toEqual({});
  });
});

describe('needsAnalysis', () => {
  it.each([
    ['was never analyzed', {}, true],
    ['has a failed analysis', { analysis: FAILED_ANALYSIS }, true],
    ['shows no problem', { analysis: createAnalysis({ outcome: 'no_problem' }) }, false],
    ['is being analyzed', { status: 'analyzing' }, false],
  ])('judges an empty draft that %s', (_name, fields, expected) => {
    expect(needsAnalysis(createDraft({ description: '', ...fields }))).toBe(expected);
  });
});

describe('getConfidenceLevel', () => {
  it.each([
    [{ confidence: 0.8 }, 'high'],
    [{ confidence: 0.5 }, 'medium'],
    [{ confidence: 0.49 }, 'low'],
    [{ serviceCode: 'pothole' }, null],
  ])('rates a graffiti draft whose analysis has %j as %s', (fields, expected) => {
    expect(getConfidenceLevel(createDraft({ analysis: createAnalysis(fields) }))).toBe(expected);
  });
});

describe('createSubmission', () => {
  const analysis = createAnalysis({
    description: 'Grafiti en una puerta.',
    englishDescription: 'Graffiti on a door.',
  });

  it.each([
    ['Grafiti en una puerta.', 'Graffiti on a door.'],
    ['Grafiti en dos puertas.', null],
  ])('sends "%s" with the English version %j', (description, expected) => {
    const submission = createSubmission(createDraft({ analysis, description }), PHOTO);

    expect(submission.englishDescription).toBe(expected);
  });

  it('repeats every field of a failed report', () => {
    const report = createReport({
      status: 'failed',
      description: analysis.description,
      aiDescription: analysis.description,
      aiConfidence: 0.7,
      englishDescription: analysis.englishDescription,
      attributes: { surface: 'door' },
      anonymous: false,
      previousCityRequestId: '100999999',
      capturedAt: '2026-10-31T21:07:48.000Z',
    });

    const submission = createSubmission(convertToUnsentReport(report), PHOTO);

    expect(report).toMatchObject(submission);
  });
});

describe('service rules', () => {
  it.each([
    ['Blocked Driveway & Illegal Parking', true],
    ['Parking & Traffic Sign Repair', false],
  ])('answers whether "%s" needs contact details with %s', (name, expected) => {
    expect(requiresReporterContact(createService({ name }))).toBe(expected);
  });

  it('lists only answered attributes, with the names of their keys', () => {
    const surface = createAttribute({ code: 'surface', values: [{ key: 'w', name: 'Wall' }] });
    const service = createService({ attributes: [surface, createAttribute({ code: 'note' })] });

    const answers = getAttributeAnswers(service, { surface: ['w'], note: '' });

    expect(answers).toMatchObject([{ code: 'surface', valueNames: ['Wall'] }]);
  });
});
