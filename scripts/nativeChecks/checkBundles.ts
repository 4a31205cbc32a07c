import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, readText, runExpoTool, type Platform } from './support';

const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const CONTRIBUTOR_COUNT = 8;
/** Source map paths start at the project directory. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|bench|scripts)\/|\.test\.tsx?$/;
/** The Hermes compiler has no Linux build for Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

function listLargestContributors({ sources, sourcesContent }: SourceMap): string {
  const byteCounts = new Map<string, number>();
  sources.forEach((source, index) => {
    const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? 'Jotlens';
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + (sourcesContent[index]?.length ?? 0));
  });
  return [...byteCounts]
    .sort(([, first], [, second]) => second - first)
    .slice(0, CONTRIBUTOR_COUNT)
    .map(([name, byteCount]) => `${name} ${formatMegabytes(byteCount)}`)
    .join(', ');
}

function checkBundle(outputDirectory: string, platform: Platform): string {
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sourceMap: SourceMap = JSON.parse(readText(`${bundlePath}.map`));

  const { sources } = sourceMap;
  const entrySources = sources.filter((source) => /^\/?src\/platform\/createDevice/.test(source));
  assert(entrySources.length > 0, `The ${platform} bundle lacks createDeviceServices.`);
  const leakedSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(leakedSources.length === 0, `The ${platform} bundle contains ${leakedSources}.`);

  const byteCount = statSync(bundlePath).size;
  const report =
    `${platform}: ${formatMegabytes(byteCount)} of ${formatMegabytes(MAX_BUNDLE_BYTE_COUNT)}; ` +
    `largest sources: ${listLargestContributors(sourceMap)}`;
  assert(byteCount <= MAX_BUNDLE_BYTE_COUNT, `The bundle exceeds its limit. ${report}`);
  return report;
}

export async function checkBundles(outputDirectory: string): Promise<string[]> {
  await runExpoTool('cli', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  return PLATFORMS.map((platform) => checkBundle(outputDirectory, platform));
}
