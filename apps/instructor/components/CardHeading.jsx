import { Badge, Row, Text } from "@rostrum/ui";

/** The first line of a card: a badge, and a caption that wraps below it when space runs out. */
export default function CardHeading({ caption, ...badgeProps }) {
  return (
    <Row isWrapping>
      <Badge {...badgeProps} />
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Row>
  );
}
