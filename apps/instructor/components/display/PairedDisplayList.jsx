import {
  confirmAction,
  formatDate,
  ListGroup,
  ListRow,
  Section,
  showErrorToast,
  showToast,
  TextButton,
} from "@rostrum/ui";
import MonitorCheck from "lucide-react-native/icons/monitor-check";
import { useTranslation } from "react-i18next";
import { useUnpairDisplay } from "../../hooks/display/useDisplays";

export default function PairedDisplayList({ classId, displays }) {
  const { t } = useTranslation("display");
  const unpairMutation = useUnpairDisplay(classId);

  async function handleUnpair(display) {
    const isConfirmed = await confirmAction({
      title: t("unpair.title"),
      message: t("unpair.message"),
      confirmLabel: t("unpair.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unpairMutation
      .mutateAsync(display.id)
      .then(() => showToast(t("unpair.done")), showErrorToast);
  }

  function renderDisplay(display, index) {
    const name = t("paired.name", { number: index + 1 });
    return (
      <ListRow
        key={display.id}
        icon={MonitorCheck}
        title={name}
        subtitle={t("paired.since", {
          time: formatDate(display.pairedAt, "time"),
        })}
        trailing={
          <TextButton
            label={t("unpair.action")}
            accessibilityLabel={t("unpair.label", { name })}
            color="danger"
            isDisabled={unpairMutation.isPending}
            onPress={() => handleUnpair(display)}
          />
        }
      />
    );
  }

  return (
    <Section title={t("paired.title")}>
      <ListGroup>{displays.map(renderDisplay)}</ListGroup>
    </Section>
  );
}
