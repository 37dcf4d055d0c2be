jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

// FlashList's own jestSetup leaves `FlashList` undefined in version 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The library's mock creates a shared value on every render, and without the listener methods that sheets call.
jest.mock("react-native-reanimated", () => {
  const { useState } = jest.requireActual("react");
  const reanimated = jest.requireActual("react-native-reanimated/mock");

  function useSharedValue(initialValue) {
    return useState(() => ({
      value: initialValue,
      get() {
        return this.value;
      },
      set(value) {
        this.value = value;
      },
      addListener() {},
      removeListener() {},
    }))[0];
  }

  return { ...reanimated, __esModule: true, useSharedValue };
});
