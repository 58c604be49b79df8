const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so starting the app pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The setting is compiled into the code, so builds that differ in it must not share a cache.
config.cacheVersion = `species:${process.env.EXPO_PUBLIC_SPECIES_REFERENCE ?? ''}`;

module.exports = config;
