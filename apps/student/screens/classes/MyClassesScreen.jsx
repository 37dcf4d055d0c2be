import {
  EmptyState,
  HeaderBar,
  IconButton,
  QueryList,
  Screen,
} from "@rostrum/ui";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import EnrollmentCard from "../../components/classes/EnrollmentCard";
import { useEnrollments } from "../../hooks/classes/useEnrollments";

const getClassId = (enrollment) => enrollment.classId;

export default function MyClassesScreen({ navigation }) {
  const { t } = useTranslation("classes");
  const query = useEnrollments();
  const openJoinForm = () => navigation.navigate("JoinClass");

  return (
    <Screen
      header={
        <HeaderBar
          title={t("title")}
          actions={
            <IconButton
              icon={Plus}
              label={t("join.title")}
              onPress={openJoinForm}
            />
          }
        />
      }
    >
      <QueryList
        query={query}
        items={query.data?.items}
        keyExtractor={getClassId}
        renderItem={({ item }) => <EnrollmentCard enrollment={item} />}
        empty={
          <EmptyState
            icon={GraduationCap}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{
              label: t("empty.action"),
              icon: Plus,
              onPress: openJoinForm,
            }}
          />
        }
      />
    </Screen>
  );
}
