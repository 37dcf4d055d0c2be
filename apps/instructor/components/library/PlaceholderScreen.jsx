import { QueryPlaceholder, Screen, ScrollContent } from "@rostrum/ui";

/** Shows the load state of `query` in place of a screen that cannot render without its data. */
export default function PlaceholderScreen({ header, query }) {
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton="detail" />
      </ScrollContent>
    </Screen>
  );
}
