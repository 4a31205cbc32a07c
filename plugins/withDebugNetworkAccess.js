const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

async function addNetworkPermissions(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => !NETWORK_PERMISSIONS.includes(permission.$['android:name']),
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    // `replace` discards the main manifest's element, and with it the `remove` marker.
    ...NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'replace' },
    })),
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** The main manifest blocks network access. Debug builds restore it to reach Metro. */
module.exports = function withDebugNetworkAccess(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addNetworkPermissions(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
