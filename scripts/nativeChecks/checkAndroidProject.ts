import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS } from './allowlists';
import { assertSameItems, PROJECT_DIRECTORY, readText } from './support';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function readPermissions(manifestPath: string) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    mergeRule: attributes['tools:node'] as string | undefined,
  }));
}

/** Merges as Gradle does. The manifests of Maven dependencies are not available before a build. */
async function listReleasePermissions(appManifestPath: string, linkedModules: string[]) {
  const libraryManifestPaths = linkedModules
    .flatMap((name) => [`node_modules/${name}`, `modules/${name}`])
    .map((directory) =>
      path.join(PROJECT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const appPermissions = await readPermissions(appManifestPath);
  const libraryPermissions = await Promise.all(libraryManifestPaths.map(readPermissions));
  const removedNames = appPermissions
    .filter(({ mergeRule }) => mergeRule === 'remove')
    .map(({ name }) => name);
  return [...appPermissions, ...libraryPermissions.flat()]
    .map(({ name }) => name)
    .filter((name) => !removedNames.includes(name));
}

async function checkBackupRules(sourceDirectory: string): Promise<void> {
  const manifestPath = path.join(sourceDirectory, 'main/AndroidManifest.xml');
  const attributes: Record<string, string | undefined> = getMainApplicationOrThrow(
    await readAndroidManifestAsync(manifestPath),
  ).$;
  assert(attributes['android:allowBackup'] === 'false', 'android:allowBackup is not false.');
  assert(
    attributes['android:dataExtractionRules'] === '@xml/data_extraction_rules',
    'android:dataExtractionRules is not set.',
  );
  const rules = readText(sourceDirectory, 'main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const isExcluded = new RegExp(`<${section}>.*exclude domain="file".*</${section}>`, 's').test(
      rules,
    );
    assert(isExcluded, `The ${section} rules do not exclude the files directory.`);
  }
}

function checkMedia3Version(): void {
  const [moduleVersion, expectedVersion] = ['modules/native-media', 'node_modules/expo-video'].map(
    (directory) =>
      /androidxMedia3Version = "(.+)"/.exec(readText(directory, 'android/build.gradle'))?.[1],
  );
  assert(
    moduleVersion && moduleVersion === expectedVersion,
    `native-media uses Media3 ${moduleVersion}, and expo-video uses ${expectedVersion}.`,
  );
}

export async function checkAndroidProject(
  androidDirectory: string,
  linkedModules: string[],
): Promise<string> {
  const sourceDirectory = path.join(androidDirectory, 'app/src');
  const getManifestPath = (sourceSet: string) =>
    path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml');

  const releasePermissions = await listReleasePermissions(getManifestPath('main'), linkedModules);
  assertSameItems('Android release permissions', releasePermissions, ANDROID_PERMISSIONS);
  const debugPermissions = await readPermissions(getManifestPath('debug'));
  assert(
    debugPermissions.some(
      ({ name, mergeRule }) => name === INTERNET_PERMISSION && mergeRule === 'replace',
    ),
    `The debug manifest does not restore ${INTERNET_PERMISSION}.`,
  );
  assert(
    readText(androidDirectory, 'gradle.properties').includes('android.minSdkVersion=26'),
    'android.minSdkVersion is not 26, which Skia needs for camera frames.',
  );
  assert(
    readText(sourceDirectory, 'main/res/xml/share_download_paths.xml').includes('<files-path'),
    'The FileProvider of react-native-share does not cover the files directory.',
  );
  await checkBackupRules(sourceDirectory);
  checkMedia3Version();
  return `android: ${ANDROID_PERMISSIONS.length} permissions, ${new Set(linkedModules).size} native modules`;
}
