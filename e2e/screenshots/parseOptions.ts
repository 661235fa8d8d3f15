import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

const USAGE =
  'Usage: npm run screenshots -- DIRECTORY [--scene REGEX] [--theme light,dark] [--width 320,390,430,tablet] [--large-text] [--language es] [--pixel-ratio 2] [--concurrency 1]';

function buildListSchema<const Value extends string>(values: Value[], defaults: Value[]) {
  return z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(values)))
    .default(defaults);
}

const optionsSchema = z.object({
  directory: z.string(),
  scene: z.string().default(''),
  theme: buildListSchema(['light', 'dark'], ['light', 'dark']),
  width: buildListSchema(['320', '390', '430', 'tablet'], ['320', '390', 'tablet']),
  'large-text': z.boolean().default(false),
  language: z.enum(['es']).optional(),
  'pixel-ratio': z.coerce.number().min(1).max(3).default(2),
  concurrency: z.coerce.number().int().min(1).default(1),
});

export type ScreenshotOptions = ReturnType<typeof parseOptions>;

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scene: { type: 'string' },
      theme: { type: 'string' },
      width: { type: 'string' },
      'large-text': { type: 'boolean' },
      language: { type: 'string' },
      'pixel-ratio': { type: 'string' },
      concurrency: { type: 'string' },
    },
  });

  const { data, error } = optionsSchema.safeParse({ ...values, directory: positionals[0] });
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);

  return {
    outputDirectory: path.resolve(data.directory),
    scenePattern: new RegExp(data.scene),
    themes: data.theme,
    widths: data.width,
    hasLargeText: data['large-text'],
    language: data.language,
    pixelRatio: data['pixel-ratio'],
    concurrency: data.concurrency,
  };
}
