const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of the Expo project at projectRoot. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Training writes tens of thousands of files to .cache, which would stall the file watcher.
  config.resolver.blockList = [
    config.resolver.blockList,
    /(^|[\\/])\.cache[\\/]recognition([\\/]|$)/,
  ].flat();
  // Inline requires evaluate a module on first use, which keeps Firestore and the catalogue out of
  // app start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
