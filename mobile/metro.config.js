const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch, which a cheap phone feels most.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Gesture Handler bundles Reanimated wherever it finds it. Only the router's drawer, which we do
// not use, has it installed, and it would add over 1 MB to the phone app.
config.resolver.blockList = [
  config.resolver.blockList,
  /node_modules[/\\]react-native-reanimated[/\\]/,
].flat();

module.exports = config;
