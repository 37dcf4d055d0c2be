import AsyncStorage from "@react-native-async-storage/async-storage";
import { useAuthStore } from "@rostrum/account/stores/authStore";
import { onlineManager, timeoutManager } from "@tanstack/react-query";
import {
  act,
  cleanup,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { startStubServer } from "../stub-server";

export const testAccount = {
  id: "00000000-0000-4000-8000-00000000000a",
  email: "a.okafor@example.edu",
  displayName: "Ada Okafor",
  institution: null,
  bio: null,
  plan: "free",
  createdAt: "2027-01-04T09:00:00.000Z",
};

/** The stub server of the current test. */
export let stubServer;

configure({ asyncUtilTimeout: 15_000 });

// react-query's garbage collection timers would keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(async () => {
  stubServer = await startStubServer();
  await AsyncStorage.clear();
  useAuthStore.setState(useAuthStore.getInitialState());
  onlineManager.setOnline(true);
});

afterEach(async () => {
  await cleanup();
  await stubServer.close();
  expect(stubServer.violations).toEqual([]);
});

function createSecureStorage(isSignedIn) {
  const values = new Map();
  if (isSignedIn) {
    values.set(
      "credentials",
      JSON.stringify({ authToken: "test-token", account: testAccount }),
    );
  }
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Renders a whole app against the stub server, and resolves with the services that it received. */
export async function renderApp(
  App,
  { isSignedIn = true, services: serviceOverrides } = {},
) {
  const services = {
    serverUrl: stubServer.url,
    secureStorage: createSecureStorage(isSignedIn),
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
    useKeepAwake: jest.fn(),
    ...serviceOverrides,
    files: { deleteDownloads: jest.fn(), ...serviceOverrides?.files },
  };
  await render(<App services={services} />);
  return services;
}

/** Emits a socket event once the app has subscribed to `resourceId`. */
export async function emitEvent(resourceId, eventName, payload) {
  await waitFor(() => expect(stubServer.hasSubscriber(resourceId)).toBe(true));
  stubServer.emitEvent(resourceId, eventName, payload);
}

export function setOnline(isOnline) {
  return act(() => onlineManager.setOnline(isOnline));
}

/** Presses the control once it is shown and enabled. */
export async function pressButton(name, role = "button") {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}
