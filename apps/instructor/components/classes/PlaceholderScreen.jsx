import {
  QueryPlaceholder,
  Screen,
  ScrollContent,
  StackHeader,
} from "@rostrum/ui";

/** Shows the load states of `query` for a screen that needs its data to render at all. */
export default function PlaceholderScreen({ title, query }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton="detail" />
      </ScrollContent>
    </Screen>
  );
}
