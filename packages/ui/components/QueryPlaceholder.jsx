import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../hooks/useIsOnline";
import { getErrorMessage } from "../utils/getErrorMessage";
import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";

/** Renders the offline, error or loading state of a query that has nothing to show. */
export default function QueryPlaceholder({ query, skeleton }) {
  const { t } = useTranslation("common");
  const isOnline = useIsOnline();

  if (!isOnline && query.failureCount > 0) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t("loadError.title")}
        message={getErrorMessage(query.error)}
        action={{
          label: t("retry"),
          onPress: query.refetch,
          isLoading: query.isFetching,
        }}
      />
    );
  }
  return <Skeleton variant={skeleton} />;
}
