import assert from 'node:assert/strict';

import { IOS_ACCESSED_API_TYPES, IOS_USAGE_KEYS } from './allowlists';
import { assertSameItems, readText } from './support';

/** The development client adds this key, and a build phase that removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function checkInfoPlist(iosDirectory: string): void {
  const infoPlist = readText(iosDirectory, 'Jotlens/Info.plist');
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g) ?? [];
  assertSameItems('iOS usage strings', usageKeys, [...IOS_USAGE_KEYS, DEBUG_USAGE_KEY]);
  for (const key of IOS_USAGE_KEYS) {
    const isSpecific = new RegExp(`<key>${key}</key>\\s*<string>Jotlens `).test(infoPlist);
    assert(isSpecific, `${key} has a library's default text.`);
  }
  assert(
    readText(iosDirectory, 'Jotlens.xcodeproj/project.pbxproj').includes(
      'Strip Local Network Keys',
    ),
    `No build phase removes ${DEBUG_USAGE_KEY} from release builds.`,
  );
  const unexpectedKey = /UIBackgroundModes|UIFileSharingEnabled/.exec(infoPlist);
  assert(!unexpectedKey, `Info.plist contains ${unexpectedKey}.`);
}

function checkPrivacyManifest(iosDirectory: string): void {
  const manifest = readText(iosDirectory, 'Jotlens/PrivacyInfo.xcprivacy').replace(/\s/g, '');
  for (const declaration of [
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyTrackingDomains</key><array/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  ]) {
    assert(manifest.includes(declaration), `The privacy manifest lacks ${declaration}.`);
  }
  const apiTypes = manifest.match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];
  assertSameItems('iOS required-reason APIs', apiTypes, IOS_ACCESSED_API_TYPES);
}

export function checkIosProject(iosDirectory: string, linkedModules: string[]): string {
  checkInfoPlist(iosDirectory);
  checkPrivacyManifest(iosDirectory);
  assert(
    readText(iosDirectory, '.xcode.env').includes('SOURCEMAP_FILE'),
    'Without SOURCEMAP_FILE, the release bundle is larger than the one that is measured.',
  );
  assert(
    JSON.parse(readText(iosDirectory, 'Podfile.properties.json')).EXPO_USE_PRECOMPILED_MODULES ===
      'false',
    'With precompiled modules, the build ignores the patch of react-native-worklets.',
  );
  return `ios: ${IOS_USAGE_KEYS.length} usage strings, ${new Set(linkedModules).size} native modules`;
}
