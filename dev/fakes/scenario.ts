import { z } from 'zod';

import { SHEET_NAMES } from './sampleSheets';

/** `denied`: the permission prompt is declined. `blocked`: it was permanently declined before. */
const PERMISSION_OUTCOMES = ['granted', 'prompt', 'denied', 'blocked'] as const;

const createOutcome = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  z.enum(values).default(values[0] as never);

/** How each fake behaves. The first value is the default. Fakes read it on every call. */
export const scenarioSchema = z.object({
  camera: createOutcome([...PERMISSION_OUTCOMES, 'error', 'timeout', 'corrupt', 'basic']),
  microphone: createOutcome(PERMISSION_OUTCOMES),
  location: createOutcome(['prompt', 'granted', 'denied', 'blocked', 'timeout', 'stale', 'mocked']),
  geocoder: createOutcome(['success', 'error', 'timeout']),
  library: createOutcome(['prompt', 'granted', 'denied', 'blocked', 'error']),
  storage: createOutcome(['success', 'low', 'full']),
  database: createOutcome(['success', 'error']),
  video: createOutcome(['success', 'error', 'timeout']),
  heic: createOutcome(['success', 'error', 'unsupported']),
  share: createOutcome(['success', 'error']),
  ocr: createOutcome(['success', 'empty', 'long', 'error', 'timeout']),
  page: createOutcome(['success', 'none', 'error', 'timeout']),
  person: createOutcome(['success', 'none', 'error', 'timeout', 'unsupported']),
  motion: createOutcome([
    'level',
    'tilted',
    'flat',
    'flatTilted',
    'landscape',
    'shaking',
    'unsupported',
  ]),
  picker: createOutcome(['success', 'dismissed', 'corrupt', 'oversized']),
  /** The printed sheet that the document scanner sees, by its name in `sampleSheets.ts`. */
  sheet: createOutcome(SHEET_NAMES),
  /** The code that the scanner sees, by its name in `sampleCodes.ts`. */
  code: z.string().default('none'),
  /** The photograph that the back camera sees, by its name in `scenes/`. */
  scene: z.string().default('roman-colosseum'),
  /** Browser preview only: the sample data to start with. */
  seed: z.string().default('sample'),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** Rejects for the outcome `error`, never settles for `timeout`, and resolves otherwise. */
export function simulateOutcome(outcome: string, operationName: string): Promise<void> {
  if (outcome === 'timeout') return new Promise(() => undefined);
  if (outcome === 'error') return Promise.reject(new Error(`Simulated ${operationName} failure.`));
  return Promise.resolve();
}
