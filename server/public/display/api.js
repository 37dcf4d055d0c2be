// Session storage survives a reload, and leaves no token on a shared computer after the tab closes.
const TOKEN_STORAGE_KEY = "displayToken";
const REQUEST_TIMEOUT_MS = 5000;

export function getDisplayToken() {
  return sessionStorage.getItem(TOKEN_STORAGE_KEY);
}

function sendRequest(path, options) {
  return fetch(`/api/v1${path}`, {
    ...options,
    cache: "no-store",
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

function readBody(response) {
  if (!response.ok)
    throw new Error(`${response.url} returned status ${response.status}.`);
  return response.json();
}

function requestState() {
  return sendRequest("/displays/state", {
    headers: { authorization: `Bearer ${getDisplayToken()}` },
  });
}

/** Resolves with the display's state. Without a valid token, the page becomes a new, unpaired display. */
export async function fetchState() {
  if (getDisplayToken()) {
    const response = await requestState();
    if (response.status !== 401) return readBody(response);
  }
  const { displayToken } = await readBody(
    await sendRequest("/displays", { method: "POST" }),
  );
  sessionStorage.setItem(TOKEN_STORAGE_KEY, displayToken);
  return readBody(await requestState());
}
