import { formatNumber, Icon, Row, Text, theme, Touchable } from "@rostrum/ui";
import chunk from "lodash/chunk";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SEGMENTS, TONES_BY_SEGMENT } from "../../utils/analytics/segments";

const SEGMENT_ROWS = chunk(SEGMENTS, 2);

export default function SegmentTiles({ segmentCounts, onSelect }) {
  const { t } = useTranslation("analytics");

  function renderTile(segment) {
    const { colorName, fill } = theme.tones[TONES_BY_SEGMENT[segment]];
    return (
      <Touchable
        key={segment}
        onPress={() => onSelect(segment)}
        style={[styles.tile, { backgroundColor: fill }]}
      >
        <View style={styles.texts}>
          <Text variant="title" color={colorName}>
            {formatNumber(segmentCounts[segment])}
          </Text>
          <Text variant="label" color={colorName}>
            {t(`segments.${segment}`)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color={colorName} size={20} />
      </Touchable>
    );
  }

  return SEGMENT_ROWS.map((segments) => (
    <Row key={segments[0]} align="stretch">
      {segments.map(renderTile)}
    </Row>
  ));
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    padding: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radius.card,
  },
  texts: { flex: 1 },
});
