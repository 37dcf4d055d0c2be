import { useNavigation } from "@react-navigation/native";
import {
  Button,
  ButtonRow,
  Card,
  ListGroup,
  ListRow,
  Section,
} from "@rostrum/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import TrendingDown from "lucide-react-native/icons/trending-down";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { getPeriodRange } from "../../utils/analytics/periods";
import ExportPdfButton from "../reports/ExportPdfButton";
import AttendanceChart from "./AttendanceChart";
import RateStats from "./RateStats";
import SegmentTiles from "./SegmentTiles";

export default function ClassFigures({ classId, period, analytics }) {
  const { t } = useTranslation("analytics");
  const navigation = useNavigation();
  const countedSessions = analytics.sessions.filter(
    (session) => session.attendanceRate !== null,
  );
  const hasAbsentStudents = analytics.absentStudentCount > 0;

  function openStudents(segment) {
    navigation.navigate("SegmentStudents", { classId, period, segment });
  }

  return (
    <>
      <Card>
        <RateStats figures={analytics} />
        {countedSessions.length > 0 && (
          <AttendanceChart
            sessions={countedSessions}
            timeZone={analytics.timeZone}
          />
        )}
      </Card>
      <Section title={t("segmentsTitle")}>
        <SegmentTiles
          segmentCounts={analytics.segmentCounts}
          onSelect={openStudents}
        />
      </Section>
      <ListGroup>
        <ListRow
          icon={hasAbsentStudents ? TrendingDown : Lightbulb}
          title={t("insights.title")}
          subtitle={
            hasAbsentStudents
              ? t("insights.absentCount", {
                  count: analytics.absentStudentCount,
                })
              : t("insights.description")
          }
          onPress={() => navigation.navigate("Insights", { classId, period })}
        />
        <ListRow
          icon={Users}
          title={t("students.all")}
          subtitle={t("common:studentCount", {
            count: analytics.students.length,
          })}
          onPress={() => openStudents("all")}
        />
      </ListGroup>
      <ButtonRow>
        <ExportPdfButton classId={classId} range={getPeriodRange(period)} />
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={t("gradebook")}
          onPress={() => navigation.navigate("GradebookExport", { classId })}
        />
      </ButtonRow>
    </>
  );
}
