import { Badge, Row, Text } from "@rostrum/ui";

/** A badge, and a caption that wraps below it when space runs out. */
export default function CaptionedBadge({ caption, ...badgeProps }) {
  return (
    <Row isWrapping>
      <Badge {...badgeProps} />
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Row>
  );
}
