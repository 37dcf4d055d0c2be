import { useServices } from "@rostrum/account";
import {
  QueryView,
  Screen,
  Section,
  showToast,
  StackHeader,
  Text,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import PairedDisplayList from "../../components/display/PairedDisplayList";
import PairingForm from "../../components/display/PairingForm";
import { useDisplays, usePairDisplay } from "../../hooks/display/useDisplays";

export default function DisplaysScreen({ navigation, route }) {
  const { classId } = route.params;
  const { t } = useTranslation("display");
  const { serverUrl } = useServices();
  const displaysQuery = useDisplays(classId);
  const pairMutation = usePairDisplay(classId);

  async function handlePair(values) {
    await pairMutation.mutateAsync(values);
    showToast(t("pair.done"));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t("title")} />}
      offlineMessage={t("common:liveNeedsConnection")}
    >
      <QueryView query={displaysQuery} skeleton="card">
        {({ items }) => (
          <>
            {items.length > 0 && (
              <PairedDisplayList classId={classId} displays={items} />
            )}
            <Section
              title={
                items.length > 0 ? t("pair.anotherTitle") : t("pair.title")
              }
            />
            <PairingForm
              pageUrl={`${serverUrl}/display`}
              onSubmit={handlePair}
            />
            <Text variant="caption">{t("pair.note")}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
