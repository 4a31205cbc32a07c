const withAndroidSourceFile = require('./withAndroidSourceFile');

// `storage/` is the root of src/platform/fileStorage.ts. The database is outside it.
const PROVIDER_PATHS = `<?xml version="1.0" encoding="utf-8"?>
<paths>
  <files-path name="storage" path="storage/" />
</paths>
`;

/** Overrides the paths of react-native-share's FileProvider, which omit the files directory. */
module.exports = function withShareProviderPaths(config) {
  return withAndroidSourceFile(config, 'main/res/xml/share_download_paths.xml', PROVIDER_PATHS);
};
