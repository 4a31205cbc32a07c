import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, ...pathSegments), 'utf8');
}

/** Runs a command of the `expo` package offline, and returns its standard output. */
export async function runExpoTool(tool: 'cli' | 'autolinking', args: string[]): Promise<string> {
  const script = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', tool);
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

export function assertSameItems(label: string, actual: string[], expected: string[]): void {
  const unexpected = [...new Set(actual)].filter((item) => !expected.includes(item));
  const missing = expected.filter((item) => !actual.includes(item));
  if (unexpected.length > 0 || missing.length > 0) {
    throw new Error(`${label}: unexpected [${unexpected}], missing [${missing}].`);
  }
}
