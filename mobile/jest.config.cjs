// The same tests run as each phone would load the app.
const COMPILED =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|nanoid|uuid|pure-rand";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/**/*.test.js"],
  transform: { "\\.bin$": require.resolve("jest-expo/src/preset/assetFileTransformer.js") },
  transformIgnorePatterns: [`node_modules/(?!${COMPILED})`],
  setupFiles: ["<rootDir>/test/support/nativeModules.js"],
});

module.exports = { projects: [project("android"), project("ios")], testTimeout: 60_000 };
