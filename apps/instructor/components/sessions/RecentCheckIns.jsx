import { useNavigation } from "@react-navigation/native";
import { useServerTime } from "@rostrum/api";
import {
  Avatar,
  Divider,
  formatRelativeTime,
  joinDetails,
  ListRow,
  StatusBadge,
} from "@rostrum/ui";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const TICK_MS = 20_000;

export default function RecentCheckIns({ sessionId, checkIns }) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const nowMs = useServerTime(TICK_MS);

  return (
    <View>
      {checkIns.map(
        ({ studentId, name, status, method, checkedInAt }, index) => (
          <Fragment key={studentId}>
            {index > 0 && <Divider />}
            <ListRow
              leading={<Avatar name={name} />}
              title={name}
              subtitle={joinDetails(
                formatRelativeTime(checkedInAt, nowMs),
                t(`source.${method}`),
              )}
              trailing={<StatusBadge status={status} />}
              onPress={() =>
                navigation.navigate("AttendanceRecord", {
                  sessionId,
                  studentId,
                })
              }
            />
          </Fragment>
        ),
      )}
    </View>
  );
}
