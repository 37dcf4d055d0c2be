function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/apps", "<rootDir>/packages", "<rootDir>/dev"],
    testMatch,
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/dev/jest/mockNativeModules.js",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/dev/jest/failOnConsoleError.js",
      "<rootDir>/dev/jest/reduceRenderOverhead.js",
    ],
    moduleNameMapper: {
      // jest-expo replaces fetch and XMLHttpRequest with stubs, so requests use axios's Node build.
      "^axios$": require.resolve("axios"),
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  // Tests that render (.jsx) run on both platforms; the others do not depend on the platform.
  projects: [
    createProject("ios", ["**/*.test.js?(x)"]),
    createProject("android", ["**/*.test.jsx"]),
  ],
};
