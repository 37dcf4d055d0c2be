module.exports = (api) => {
  // Jest mocks Reanimated, so compiling worklets there would only cost time.
  const hasWorklets = !api.env("test");
  return {
    presets: [
      ["babel-preset-expo", { worklets: hasWorklets, reanimated: hasWorklets }],
    ],
  };
};
