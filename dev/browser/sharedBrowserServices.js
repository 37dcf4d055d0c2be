const doNothing = () => {};

/** Browser stand-ins for the services that both apps use. */
export function createSharedBrowserServices() {
  return {
    // End-to-end tests run one server per worker and store its address here.
    serverUrl:
      localStorage.getItem("dev:serverUrl") ?? process.env.EXPO_PUBLIC_API_URL,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure:${key}`),
      setItem: async (key, value) =>
        localStorage.setItem(`secure:${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    haptics: { notifySuccess: doNothing, notifyError: doNothing },
    useKeepAwake: doNothing,
  };
}
