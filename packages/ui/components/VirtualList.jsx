import { FlashList } from "@shopify/flash-list";
import { createContext, useContext, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";

const ItemCountContext = createContext(null);

/** FlashList throws when a layout event arrives for a row that has been removed, so such events are dropped. */
function Cell({ index, onLayout, ...viewProps }) {
  const itemCountRef = useContext(ItemCountContext);

  function handleLayout(event) {
    if (index < itemCountRef.current) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A `FlashList` with the padding and keyboard behavior of a screen body. */
export default function VirtualList({ data, ...listProps }) {
  const itemCountRef = useRef(data.length);
  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        // The default anchors the previous first item, which hides an item added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </ItemCountContext>
  );
}

const styles = StyleSheet.create({
  content: {
    padding: theme.spacing.lg,
    paddingBottom: theme.spacing.xxl + theme.spacing.sm,
  },
});
