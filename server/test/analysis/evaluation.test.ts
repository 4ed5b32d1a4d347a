import { afterAll, expect, it } from 'vitest';
import { readScenePhoto } from '../../dev/fake-vision-matcher.js';
import {
  evaluatePhoto,
  summarizeEvaluations,
} from '../../src/modules/analysis/evaluation/evaluate-photo.js';
import { readLabelledPhotos } from '../../src/modules/analysis/evaluation/labelled-photos.js';
import { listServiceTypes } from '../../src/modules/service-types/service-type-repository.js';
import { executeCommand } from '../support/commands.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
afterAll(server.stop);

const services = await listServiceTypes(server.db);

async function createPhotoDirectory(labels: string) {
  return createTemporaryDirectory({
    'labels.csv': labels,
    'wall.jpg': await readScenePhoto('graffiti'),
    'road.jpg': await readScenePhoto('pothole'),
  });
}

it("prints whether the model's category matches each label", async () => {
  const directory = await createPhotoDirectory('file,service\nwall.jpg,Graffiti\nroad.jpg,\n');

  const result = await executeCommand('evaluate-vision', [directory], server.environment.variables);

  expect(result.stdout).toMatch(/^correct\t\d+ ms\twall.jpg\tinput:Graffiti/m);
  expect(result.stdout).toMatch(/^wrong\t\d+ ms\troad.jpg\tinput:Pothole/m);
});

it.each([
  ['input:Graffiti', 'input:Graffiti'],
  ['GRAFFITI', 'input:Graffiti'],
  ['', null],
])('reads the label %j as the service code %j', async (label, expectedServiceCode) => {
  const directory = await createPhotoDirectory(`file,service\nwall.jpg,${label}\n`);

  const [photo] = await readLabelledPhotos(directory, services);

  expect(photo.expectedServiceCode).toBe(expectedServiceCode);
});

it.each([
  ['file,service\nwall.jpg,Murals', 'service "Murals" in labels.csv is not a cached code'],
  ['file,service\nabsent.jpg,Graffiti', 'absent.jpg'],
  ['file,category\nwall.jpg,Graffiti', 'lacks the columns service'],
  ['file,service\n', 'lists no photo'],
])('names the cause when labels.csv is %j', async (labels, expectedMessage) => {
  const directory = await createPhotoDirectory(labels);

  await expect(readLabelledPhotos(directory, services)).rejects.toThrow(expectedMessage);
});

it('does not score a failed call as a correct "no problem"', async () => {
  const visionClient = { generateJson: () => Promise.reject(new Error('Invalid key')) };

  const evaluation = await evaluatePhoto(visionClient, services, { expectedServiceCode: null });

  expect(evaluation).toMatchObject({ verdict: 'failed', detail: 'Error: Invalid key' });
});

it('summarizes accuracy and latency over every photo', () => {
  const summary = summarizeEvaluations([
    { verdict: 'failed', latencyMs: 19_000 },
    { verdict: 'correct', latencyMs: 900 },
    { verdict: 'wrong', latencyMs: 2000 },
  ]);

  expect(summary).toEqual({
    photoCount: 3,
    correctCount: 1,
    failedCount: 1,
    accuracyPercent: 33.3,
    medianLatencyMs: 2000,
    p95LatencyMs: 19_000,
  });
});
