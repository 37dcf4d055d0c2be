import { useNavigation } from "@react-navigation/native";
import { ChipGroup, Notice } from "@rostrum/ui";
import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ClassActivityList from "../activities/ClassActivityList";
import RosterList from "../roster/RosterList";
import SessionList from "../sessions/SessionList";
import ClassCodeCard from "./ClassCodeCard";

const LISTS_BY_SECTION = {
  roster: RosterList,
  sessions: SessionList,
  activities: ClassActivityList,
};

export default function ClassContent({ classRecord }) {
  const { t } = useTranslation("classes");
  const navigation = useNavigation();
  const [section, setSection] = useState("roster");
  const { id, archived, pendingCount, studentCount } = classRecord;
  const SectionList = LISTS_BY_SECTION[section];

  const header = (
    <>
      {archived ? (
        <Notice icon={Archive} message={t("archive.notice")} />
      ) : (
        <ClassCodeCard classRecord={classRecord} />
      )}
      {pendingCount > 0 && !archived && (
        <Notice
          tone="warning"
          icon={Clock}
          message={t("pendingNotice", { count: pendingCount })}
          action={{
            label: t("reviewRequests"),
            onPress: () =>
              navigation.navigate("PendingRequests", { classId: id }),
          }}
        />
      )}
      <ChipGroup
        label={t("sections.label")}
        value={section}
        onChange={setSection}
        options={[
          { value: "roster", label: t("sections.roster", { studentCount }) },
          { value: "sessions", label: t("sections.sessions") },
          { value: "activities", label: t("sections.activities") },
        ]}
      />
    </>
  );

  return <SectionList classRecord={classRecord} header={header} />;
}
