import { useEffect, useState } from "react";
import { getServerTimeMs } from "../serverTime";

/** Returns the server's time in milliseconds, and renders again every `intervalMs`. */
export function useServerTime(intervalMs) {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setTickCount((tickCount) => tickCount + 1),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getServerTimeMs();
}
