import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { NATIVE_MODULES } from './allowlists';
import { checkAndroidProject } from './checkAndroidProject';
import { checkIosProject } from './checkIosProject';
import { assertSameItems, PROJECT_DIRECTORY, runExpoTool, type Platform } from './support';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/brand', 'modules', 'plugins'];

async function generateProjects(outputDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  await runExpoTool('cli', ['prebuild', outputDirectory, '--no-install']);
}

/** Returns the package names that Expo's and React Native's autolinking select. */
async function listLinkedModules(platform: Platform): Promise<string[]> {
  const queryAutolinking = async (command: string, platformName: string) =>
    JSON.parse(await runExpoTool('autolinking', [command, '--platform', platformName, '--json']));
  const expoResult = await queryAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const reactNativeResult = await queryAutolinking('react-native-config', platform);
  return [
    ...expoResult.modules.map((module: { packageName: string }) => module.packageName),
    ...Object.keys(reactNativeResult.dependencies),
  ];
}

export async function checkNativeProjects(outputDirectory: string): Promise<string[]> {
  await generateProjects(outputDirectory);
  const iosModules = await listLinkedModules('ios');
  const androidModules = await listLinkedModules('android');
  assertSameItems('iOS native modules', iosModules, NATIVE_MODULES.ios);
  assertSameItems('Android native modules', androidModules, NATIVE_MODULES.android);
  return [
    checkIosProject(path.join(outputDirectory, 'ios'), iosModules),
    await checkAndroidProject(path.join(outputDirectory, 'android'), androidModules),
  ];
}
