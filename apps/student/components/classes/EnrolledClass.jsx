import { Card, ChipGroup, Notice } from "@rostrum/ui";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUndoLink } from "../../hooks/classes/useCancelEnrollment";
import ClassRunList from "../runs/ClassRunList";
import AttendanceHistory from "./AttendanceHistory";
import AttendanceSummary from "./AttendanceSummary";
import LiveSessionCard from "./LiveSessionCard";

const LISTS_BY_SECTION = {
  attendance: AttendanceHistory,
  activities: ClassRunList,
};

export default function EnrolledClass({ enrollment }) {
  const { t } = useTranslation("classes");
  const [section, setSection] = useState("attendance");
  const { confirmCancellation } = useUndoLink(enrollment);
  const { classId, initials, canUndoLink, recordCount, liveSession } =
    enrollment;
  const SectionList = LISTS_BY_SECTION[section];

  const header = (
    <>
      {canUndoLink && (
        <Notice
          icon={UserCheck}
          message={t("undoLink.notice", { initials })}
          action={{ label: t("undoLink.action"), onPress: confirmCancellation }}
        />
      )}
      {liveSession && <LiveSessionCard enrollment={enrollment} />}
      {recordCount > 0 && (
        <Card>
          <AttendanceSummary
            title={t("yourAttendance")}
            enrollment={enrollment}
          />
        </Card>
      )}
      <ChipGroup
        label={t("sections.label")}
        value={section}
        onChange={setSection}
        options={[
          { value: "attendance", label: t("sections.attendance") },
          { value: "activities", label: t("sections.activities") },
        ]}
      />
    </>
  );

  return <SectionList classId={classId} header={header} />;
}
