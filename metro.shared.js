const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

// server/ holds no JavaScript, and its virtual environment is slow to crawl.
const SERVER_DIRECTORY_PATTERN = new RegExp(
  `^${path.join(__dirname, 'server', path.sep).replace(/\W/g, '\\$&')}`,
);
// Paper loads this 1.3 MB icon font if it can be resolved, and the app uses only Ionicons.
const UNUSED_ICON_FONT_PATTERN = /vector-icons[\\/]MaterialCommunityIcons\.js$/;

// Expo CLI's switch for an app without native tabs; it omits their 1 MB icon font on Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Returns the Metro configuration of the Expo project in `projectRoot`: the root or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Metro's default is one worker on a 2-core machine, which leaves the other core idle.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  config.resolver.blockList = [
    config.resolver.blockList,
    SERVER_DIRECTORY_PATTERN,
    UNUSED_ICON_FONT_PATTERN,
  ].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
