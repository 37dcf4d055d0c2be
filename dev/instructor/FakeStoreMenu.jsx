import { ListGroup, ListRow, Sheet } from "@rostrum/ui";
import { useImperativeHandle, useRef } from "react";

const ITEMS = [
  { label: "Switch to Instructor", planId: "instructor" },
  { label: "Switch to Associate Professor", planId: "associate" },
  { label: "Switch to Professor", planId: "professor" },
  { label: "Cancel the subscription", planId: "free" },
  { label: "Fail the next purchase", outcome: "fail" },
  { label: "Cancel the next purchase", outcome: "cancel" },
];

/** Stands in for the store's subscription page. `ref.current.open()` resolves with the chosen item, or `{}`. */
export default function FakeStoreMenu({ ref }) {
  const sheetRef = useRef(null);
  const selectionRef = useRef(null);

  useImperativeHandle(ref, () => ({
    open: () =>
      new Promise((resolve) => {
        selectionRef.current = { item: {}, resolve };
        sheetRef.current.open();
      }),
  }));

  function handlePress(item) {
    selectionRef.current.item = item;
    sheetRef.current.close();
  }

  function handleClose() {
    const { item, resolve } = selectionRef.current;
    resolve(item);
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Test store"
      message="Development only. Nothing is charged."
      onClose={handleClose}
    >
      <ListGroup>
        {ITEMS.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            trailing={null}
            onPress={() => handlePress(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
