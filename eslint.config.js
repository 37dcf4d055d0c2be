const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/test/**", "dev/jest/**"];

// Expo's preset declares the browser's globals, which hide a missing import of `StyleSheet` or `Text`.
const browserOnlyGlobals = Object.keys(globals.browser).filter(
  (name) => !(name in globals.node),
);

const productionImportPatterns = [
  {
    regex: "(^|/)dev/|^@rostrum/dev-|^react-native-web|^react-dom",
    message: "Only dev/ and tests use stand-ins and browser libraries.",
  },
  {
    regex: "^@rostrum/(instructor|student)|\\.\\./(apps|instructor|student)/",
    message: "Apps import packages, never each other.",
  },
  {
    regex: "\\.\\./(server|packages)/",
    message: "Import packages by name; the server's contract is openapi.json.",
  },
  {
    regex: "^(lodash|lucide-react-native)$",
    message: "Import by subpath to keep the bundle small.",
  },
];

module.exports = defineConfig([
  // server/ has its own configuration.
  globalIgnores([
    "server/",
    "**/dist/",
    "**/.expo/",
    "packages/api/schema.d.ts",
    "test-results/",
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      curly: ["error", "multi-line", "consistent"],
      eqeqeq: "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      // These rules parse every imported library, which triples the lint time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["apps/**/*.{js,jsx}", "packages/**/*.{js,jsx}"],
    ignores: [...TEST_FILES, "packages/ui/constants/theme.js"],
    rules: {
      "react/jsx-no-literals": "error",
      "no-restricted-globals": ["error", "__DEV__", ...browserOnlyGlobals],
      "no-restricted-imports": [
        "error",
        { patterns: productionImportPatterns },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colors come from the theme.",
        },
        {
          selector: "Property[key.name='fontFamily'] > Literal",
          message: "Fonts come from the theme.",
        },
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: "Browser stand-ins belong in dev/.",
        },
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat)$/]",
          message: "Hermes does not implement this Intl API.",
        },
        {
          selector: "MemberExpression[property.name='toSorted']",
          message: "Hermes does not document toSorted.",
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: [
      "*.js",
      "**/*.cjs",
      "scripts/**",
      "e2e/**",
      "dev/*.js",
      "dev/server/**",
    ],
    languageOptions: { globals: globals.node },
  },
]);
