import { AccountHeader, AccountSettings } from "@rostrum/account";
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  StackHeader,
} from "@rostrum/ui";
import CloudBackup from "lucide-react-native/icons/cloud-backup";
import CreditCard from "lucide-react-native/icons/credit-card";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import SubscriptionCard from "../../components/billing/SubscriptionCard";
import { useSignOutWarning } from "../../hooks/attendance/useSignOutWarning";
import {
  useBillingActions,
  useSubscription,
} from "../../hooks/billing/useSubscription";

export default function AccountScreen({ navigation }) {
  const { t } = useTranslation("billing");
  const subscriptionQuery = useSubscription();
  const signOutWarning = useSignOutWarning();
  const { isPending, manageSubscription, restorePurchases } =
    useBillingActions();

  function renderSubscription(subscription) {
    const isFree = subscription.plan.id === "free";
    return (
      <>
        <SubscriptionCard subscription={subscription}>
          <Button
            variant={isFree ? "primary" : "secondary"}
            label={isFree ? t("upgrade") : t("comparePlans")}
            onPress={() => navigation.navigate("Plans")}
          />
        </SubscriptionCard>
        <ListGroup>
          <ListRow
            icon={CreditCard}
            title={t("manage")}
            disabled={isPending}
            onPress={manageSubscription}
          />
          <ListRow
            icon={RotateCcw}
            title={t("restore")}
            trailing={null}
            disabled={isPending}
            onPress={restorePurchases}
          />
          <ListRow
            icon={CloudBackup}
            title={t("deletedClasses.title")}
            subtitle={
              subscription.plan.hasCloudBackup
                ? t("deletedClasses.included")
                : t("deletedClasses.notIncluded")
            }
            onPress={() => navigation.navigate("DeletedClasses")}
          />
        </ListGroup>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t("app:drawer.account")} />}>
      <QueryView
        query={subscriptionQuery}
        skeleton="card"
        header={<AccountHeader />}
        footer={<AccountSettings signOutWarning={signOutWarning} />}
      >
        {renderSubscription}
      </QueryView>
    </Screen>
  );
}
