const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_MAP_EXPORT = 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"';

/** With a source map, Hermes leaves debug information out of the bundle. Gradle does so by default. */
module.exports = function withIosSourceMap(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const environmentPath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      const environment = await fs.readFile(environmentPath, 'utf8');
      if (!environment.includes(SOURCE_MAP_EXPORT)) {
        await fs.appendFile(environmentPath, `\n${SOURCE_MAP_EXPORT}\n`);
      }
      return modConfig;
    },
  ]);
};
