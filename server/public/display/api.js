// Session storage survives a reload, and leaves no token on a shared computer after the tab closes.
const TOKEN_STORAGE_KEY = "displayToken";
const REQUEST_TIMEOUT_MS = 5000;

export function getDisplayToken() {
  return sessionStorage.getItem(TOKEN_STORAGE_KEY);
}

export function clearDisplayToken() {
  sessionStorage.removeItem(TOKEN_STORAGE_KEY);
}

function sendRequest(path, options) {
  return fetch(`/api/v1${path}`, {
    ...options,
    cache: "no-store",
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

function readBody(response) {
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}.`);
  }
  return response.json();
}

async function createDisplay() {
  const response = await sendRequest("/displays", { method: "POST" });
  const { displayToken } = await readBody(response);
  sessionStorage.setItem(TOKEN_STORAGE_KEY, displayToken);
}

/** Resolves with the display's state, or with `null` when its token is revoked or expired. */
export async function fetchState() {
  if (!getDisplayToken()) await createDisplay();
  const response = await sendRequest("/displays/state", {
    headers: { authorization: `Bearer ${getDisplayToken()}` },
  });
  return response.status === 401 ? null : readBody(response);
}
