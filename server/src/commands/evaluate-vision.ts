import { parseArgs } from 'node:util';
import { createVisionClient } from '../clients/vision-client.js';
import { configSchema, parseEnvironment } from '../config.js';
import { connectDatabase } from '../db/database.js';
import { createLogger } from '../logger.js';
import {
  evaluatePhoto,
  type PhotoEvaluation,
  summarizeEvaluations,
} from '../modules/analysis/evaluation/evaluate-photo.js';
import { readLabelledPhotos } from '../modules/analysis/evaluation/labelled-photos.js';
import { listServiceTypes } from '../modules/service-types/service-type-repository.js';
import { runCommand } from './run-command.js';

const evaluationConfigSchema = configSchema.pick({
  DATABASE_URL: true,
  VISION_URL: true,
  VISION_API_KEY: true,
  VISION_MODEL: true,
});

await runCommand(async () => {
  const [directory] = parseArgs({ allowPositionals: true }).positionals;
  if (!directory) throw new Error('Usage: npm run eval:vision -- DIRECTORY');
  const config = parseEnvironment(evaluationConfigSchema, process.env);

  const db = connectDatabase(config.DATABASE_URL, createLogger());
  const services = await listServiceTypes(db);
  await db.$client.end();
  if (services.length === 0) {
    throw new Error('DATABASE_URL has no cached services. Start the server once to fetch them.');
  }

  const visionClient = createVisionClient(config);
  const evaluations: PhotoEvaluation[] = [];
  for (const photo of await readLabelledPhotos(directory, services)) {
    const evaluation = await evaluatePhoto(visionClient, services, photo);
    const { verdict, latencyMs, detail } = evaluation;
    console.log([verdict, `${latencyMs} ms`, photo.fileName, detail].join('\t'));
    evaluations.push(evaluation);
  }
  console.table({ [config.VISION_MODEL]: summarizeEvaluations(evaluations) });
});
