import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

/** Refetches `query` when the user returns to the screen. A fetch in flight is reused. */
export function useRefetchOnFocus({ refetch, isEnabled }) {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation?.addListener("focus", () =>
      refetch({ cancelRefetch: false }),
    );
  }, [navigation, refetch, isEnabled]);
}
