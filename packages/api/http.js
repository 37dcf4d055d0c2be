import { onlineManager } from "@tanstack/react-query";
import { create } from "axios";
import { recordServerTime } from "./serverTime";

const REQUEST_TIMEOUT_MS = 15_000;

/** `status` is undefined when the error did not come from an HTTP response. */
export class ApiError extends Error {
  constructor({ status, code, message, details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Resolves with the response body and rejects with an `ApiError`. */
export const http = create({ timeout: REQUEST_TIMEOUT_MS });

const handlersByErrorCode = new Map();

/**
 * Calls `handleError(error)` for every response with `code`; the request is sent again when it resolves with true.
 * Returns a function that removes the handler.
 */
export function setErrorHandler(code, handleError) {
  handlersByErrorCode.set(code, handleError);
  return () => {
    handlersByErrorCode.delete(code);
  };
}

export function setServerUrl(serverUrl) {
  http.defaults.baseURL = `${serverUrl}/api/v1`;
}

export function setAuthToken(authToken) {
  http.defaults.headers.common.Authorization = authToken
    ? `Bearer ${authToken}`
    : undefined;
}

function toApiError({ response, config, message }) {
  if (response) {
    // A reverse proxy's error page has no `code`.
    const body = response.data?.code
      ? response.data
      : { code: "network_error", message };
    return new ApiError({ ...body, status: response.status });
  }
  const isOffline =
    Boolean(config.headers.Authorization) && !onlineManager.isOnline();
  return new ApiError({
    code: isOffline ? "offline" : "network_error",
    message,
  });
}

function handleResponse({ data, config }) {
  if (data?.serverTime) recordServerTime(data.serverTime, config.sentAtMs);
  return data;
}

async function handleFailure(axiosError) {
  const error = toApiError(axiosError);
  // A late response to a previous token must not affect the current account.
  const hasCurrentToken =
    axiosError.config.headers.Authorization ===
    http.defaults.headers.common.Authorization;
  if (
    hasCurrentToken &&
    (await handlersByErrorCode.get(error.code)?.(error)) === true
  ) {
    return http.request(axiosError.config);
  }
  throw error;
}

http.interceptors.request.use((config) => {
  config.sentAtMs = Date.now();
  // Without a body, axios would send a form content type, which the server refuses.
  if (config.data === undefined) config.headers.setContentType(false);
  return config;
});
http.interceptors.response.use(handleResponse, handleFailure);
