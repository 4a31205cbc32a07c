// Checks what can be checked about the phone builds without compiling them.
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { checkBundles } from './nativeChecks/checkBundles';
import { checkNativeProjects } from './nativeChecks/checkNativeProjects';
import { checkNativeSyntax } from './nativeChecks/checkNativeSyntax';

/** Each check throws on failure, and otherwise returns its report lines. */
const CHECKS: Record<string, (temporaryDirectory: string) => Promise<string[]>> = {
  syntax: checkNativeSyntax,
  projects: checkNativeProjects,
  bundles: checkBundles,
};

async function runCheck(name: string): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), `jotlens-${name}-`));
  try {
    if (!CHECKS[name]) throw new Error(`Expected one of: ${Object.keys(CHECKS).join(', ')}.`);
    const reportLines = await CHECKS[name](temporaryDirectory);
    console.log([`PASS ${name}`, ...reportLines].join('\n  '));
  } catch (error) {
    console.error(`FAIL ${name}\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

const requestedNames = process.argv.slice(2);
void Promise.all((requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)).map(runCheck));
