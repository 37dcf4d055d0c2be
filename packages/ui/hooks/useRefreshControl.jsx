import { useState } from "react";
import { RefreshControl } from "react-native";
import { theme } from "../constants/theme";
import { useIsOnline } from "./useIsOnline";

/** Returns a `RefreshControl` that spins only for a pull, not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // An offline refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={theme.colors.brand}
      colors={[theme.colors.brand]}
    />
  );
}
