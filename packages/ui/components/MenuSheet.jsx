import Check from "lucide-react-native/icons/check";
import Icon from "./Icon";
import ListGroup from "./ListGroup";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/**
 * A sheet of actions or choices; an item's `onPress` runs after the sheet has closed. Falsy items are skipped.
 * `ref` is a ref object. Items are `{ label, onPress, icon?, description?, isDestructive?, isSelected? }`.
 */
export default function MenuSheet({ ref, items, ...sheetProps }) {
  async function handlePress(item) {
    await ref.current.close();
    item.onPress();
  }

  return (
    <Sheet ref={ref} {...sheetProps}>
      <ListGroup>
        {items.filter(Boolean).map((item, index) => (
          <ListRow
            key={index}
            role={item.isSelected === undefined ? "button" : "radio"}
            aria-checked={item.isSelected}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            color={item.isDestructive ? "danger" : undefined}
            trailing={item.isSelected ? <Icon icon={Check} /> : null}
            onPress={() => handlePress(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
