import { z } from 'zod';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const positiveIntegerSchema = z.coerce.number().int().positive();

export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: baseUrlSchema,
  PORT: positiveIntegerSchema.max(65_535).default(4000),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PHOTO_DIRECTORY: z.string(),
  CITY_DATA_DIRECTORY: z.string().default('city-data'),
  OPEN311_URL: baseUrlSchema,
  OPEN311_API_KEY: z.string().optional(),
  OPEN311_TIMEOUT_MS: positiveIntegerSchema.default(30_000),
  OPEN311_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(10),
  OPEN311_SYNC_INTERVAL_MS: positiveIntegerSchema.default(120_000),
  OPEN311_RECONCILE_WINDOW_MS: positiveIntegerSchema.default(1_800_000),
  VISION_URL: baseUrlSchema,
  VISION_API_KEY: z.string(),
  VISION_MODEL: z.string(),
});

export type Config = z.output<typeof configSchema>;

/**
 * Parses environment variables with `configSchema` or a `pick` of it. A blank variable counts as
 * unset. The error names each invalid variable, but not its value, which may be a secret.
 */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}
