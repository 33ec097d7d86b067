const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The chart and face engines in generated/ are bundled as files, not parsed as code.
config.resolver.assetExts.push("wasm", "bin");

module.exports = config;
