import {
  EmptyState,
  joinDetails,
  QueryView,
  Screen,
  StackHeader,
  useRefetchOnFocus,
} from "@rostrum/ui";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import EnrolledClass from "../../components/classes/EnrolledClass";
import PendingClass from "../../components/classes/PendingClass";
import { useEnrollments } from "../../hooks/classes/useEnrollments";

export default function ClassScreen({ navigation, route }) {
  const { t } = useTranslation("classes");
  const query = useEnrollments();
  useRefetchOnFocus(query);
  const enrollment = query.data?.items.find(
    (item) => item.classId === route.params.classId,
  );

  function renderUnenrolledState() {
    if (enrollment) return <PendingClass enrollment={enrollment} />;
    return (
      <EmptyState
        icon={UserX}
        title={t("notEnrolled.title")}
        message={t("notEnrolled.message")}
        action={{ label: t("title"), onPress: navigation.popToTop }}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={enrollment?.className ?? t("class")}
          subtitle={joinDetails(enrollment?.term, enrollment?.instructorName)}
        />
      }
    >
      {enrollment?.status === "enrolled" ? (
        <EnrolledClass enrollment={enrollment} />
      ) : (
        <QueryView query={query}>{renderUnenrolledState}</QueryView>
      )}
    </Screen>
  );
}
