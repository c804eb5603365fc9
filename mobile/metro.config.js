const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A library's named imports run when first used. babel.config.js does the same for our own code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
