import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

/** Forbids files in `folder` to import from the named layers or packages. */
const layer = (folder, { layers = [], packages = [] }) => ({
  files: [`${folder}/**/*.js`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          ...layers.map((name) => ({ regex: `^(\\.\\./)+${name}(/|$)`, message: "Imports point one way." })),
          ...packages.map((name) => ({ regex: `^${name}`, message: "This layer may not use that package." })),
        ],
      },
    ],
  },
});

const NOT_IN_HERMES = "Hermes, the engine on phones, lacks this.";
const hermesProperties = [
  ...["toSorted", "toSpliced", "isWellFormed"].map((property) => ({ property })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map((property) => ({ object: "Intl", property })),
].map((entry) => ({ ...entry, message: NOT_IN_HERMES }));

const PURE = "The rules take the time and any seed as arguments.";

export default [
  { ignores: ["mobile/dist/", "mobile/generated/", "**/.expo/", "data/", "test-results/"] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "no-var": "error",
      "prefer-const": "error",
    },
  },
  { ignores: ["domain/src/**", "mobile/src/**"], languageOptions: { globals: globals.node } },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["mobile/test/**"], ignores: ["mobile/test/node/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["mobile/**/*.js"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: "detect" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  {
    files: ["mobile/src/**/*.js"],
    languageOptions: { globals: { ...globals["shared-node-browser"], require: "readonly", process: "readonly" } },
  },
  { files: ["mobile/src/**/*.web.js", "mobile/{pages,public}/**/*.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["mobile/src/**/*.js"],
    ignores: ["**/*.web.js"],
    rules: {
      "no-restricted-globals": ["error", { name: "WebAssembly", message: NOT_IN_HERMES }],
      "no-restricted-properties": ["error", ...hermesProperties],
    },
  },
  {
    files: ["domain/src/**/*.js"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...hermesProperties,
        { object: "Date", property: "now", message: PURE },
        { object: "Math", property: "random", message: PURE },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: PURE },
      ],
    },
  },
  layer("domain/src", { layers: ["server", "mobile"], packages: ["node:", "react", "expo"] }),
  layer("mobile/src/screens", { layers: ["navigation", "services"], packages: ["axios"] }),
  layer("mobile/src/features", { layers: ["navigation", "screens"] }),
  layer("mobile/src/components", { layers: ["navigation", "screens", "features"] }),
  layer("mobile/src/services", { layers: ["navigation", "screens", "features", "components"] }),
  layer("server/routes", { layers: ["services", "repos", "models"] }),
  layer("server/controllers", { layers: ["routes", "repos", "models"] }),
  layer("server/services", { layers: ["routes", "controllers", "middlewares", "models"], packages: ["express"] }),
  layer("server/repos", { layers: ["routes", "controllers", "middlewares", "services"] }),
  layer("server/models", { layers: ["routes", "controllers", "middlewares", "services", "repos"] }),
];
