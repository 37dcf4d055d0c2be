import QueryPlaceholder from "./QueryPlaceholder";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

/** A whole screen for the load states of `query`, for screens whose frame depends on the data. */
export default function PlaceholderScreen({
  query,
  skeleton = "detail",
  ...screenProps
}) {
  return (
    <Screen {...screenProps}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
