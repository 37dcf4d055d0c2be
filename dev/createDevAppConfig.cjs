/** Returns the Expo config of a development build: the app's own, with separate identifiers and a browser preview. */
module.exports = function createDevAppConfig(appName) {
  const appJson = JSON.stringify(require(`../apps/${appName}/app.json`));
  const { expo } = JSON.parse(
    appJson.replaceAll("./assets/", `../../apps/${appName}/assets/`),
  );

  return {
    ...expo,
    name: `${expo.name} Dev`,
    platforms: [...expo.platforms, "web"],
    ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
    android: { ...expo.android, package: `${expo.android.package}.dev` },
    web: { output: "single", favicon: expo.icon },
  };
};
