import { ListRow, theme } from "@rostrum/ui";
import { ActivityIndicator } from "react-native";

/** A `ListRow` that runs `action`, a result of `useClassAction`, and shows its progress. */
export default function ActionRow({ action, ...rowProps }) {
  return (
    <ListRow
      aria-busy={action.isPending}
      disabled={action.isPending}
      trailing={
        action.isPending && (
          <ActivityIndicator aria-hidden color={theme.colors.brand} />
        )
      }
      onPress={() => action.runAction()}
      {...rowProps}
    />
  );
}
