import { theme } from "@rostrum/ui";
import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

const PLOT_HEIGHT = 124;
// Reserves space for the selected point at 100% and at the bottom of the axis.
const PLOT_INSET = 8;
const MAX_MARKED_POINTS = 30;

/** Draws `rates` against `axisRates` (descending). Each point's whole column selects it. */
export default function AttendancePlot({
  rates,
  axisRates,
  selectedIndex,
  onSelect,
}) {
  const { brand, brandTint, accent, divider, surface } = theme.colors;
  const [width, setWidth] = useState(0);

  const getX = (index) => (width * (index + 0.5)) / rates.length + PLOT_INSET;
  const getY = (rate) =>
    PLOT_INSET +
    ((PLOT_HEIGHT - 2 * PLOT_INSET) * (100 - rate)) / (100 - axisRates.at(-1));
  const points = rates
    .map((rate, index) => `${getX(index)},${getY(rate)}`)
    .join(" ");
  const bottom = getY(axisRates.at(-1));
  const selectedX = getX(selectedIndex);

  return (
    <View style={styles.plot}>
      <Svg
        width={width + 2 * PLOT_INSET}
        height={PLOT_HEIGHT}
        style={styles.drawing}
      >
        <Polygon
          points={`${getX(0)},${bottom} ${points} ${getX(rates.length - 1)},${bottom}`}
          fill={brandTint}
        />
        {axisRates.map((rate) => (
          <Line
            key={rate}
            x1={PLOT_INSET}
            x2="100%"
            y1={getY(rate)}
            y2={getY(rate)}
            stroke={divider}
          />
        ))}
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={getY(rates[selectedIndex])}
          y2={bottom}
          stroke={accent}
          strokeWidth={1.5}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={brand}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {rates.length <= MAX_MARKED_POINTS &&
          rates.map((rate, index) => (
            <Circle
              key={index}
              cx={getX(index)}
              cy={getY(rate)}
              r={3}
              fill={brand}
            />
          ))}
        <Circle
          cx={selectedX}
          cy={getY(rates[selectedIndex])}
          r={6.5}
          fill={brand}
          stroke={surface}
          strokeWidth={2}
        />
      </Svg>
      <View
        style={styles.columns}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {rates.map((rate, index) => (
          <Pressable
            key={index}
            accessible={false}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, height: PLOT_HEIGHT },
  drawing: { position: "absolute" },
  columns: { flex: 1, flexDirection: "row", marginHorizontal: PLOT_INSET },
  column: { flex: 1 },
});
