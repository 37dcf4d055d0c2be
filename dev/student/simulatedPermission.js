const STORAGE_KEY = "dev:cameraPermission";

export function getSimulatedPermission() {
  return localStorage.getItem(STORAGE_KEY) ?? "granted";
}

/** Also makes `AppState` report "active", as returning from the system settings does. */
export function setSimulatedPermission(permission) {
  localStorage.setItem(STORAGE_KEY, permission);
  document.dispatchEvent(new Event("visibilitychange"));
}
