import { Children } from "react";
import { StyleSheet, View } from "react-native";
import Row from "./Row";

/** Shows buttons side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <Row isWrapping>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: "33%", maxWidth: "100%" },
});
