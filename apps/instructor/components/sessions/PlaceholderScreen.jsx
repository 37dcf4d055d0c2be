import { QueryPlaceholder, Screen, ScrollContent } from "@rostrum/ui";

/** A whole screen for a `query` that has nothing to show yet. */
export default function PlaceholderScreen({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton="detail" />
      </ScrollContent>
    </Screen>
  );
}
