import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import X from "lucide-react-native/icons/x";

export const ATTENDANCE_STATUSES = {
  present: { tone: "success", icon: Check },
  late: { tone: "warning", icon: Clock },
  absent: { tone: "danger", icon: X },
  excused: { tone: "excused", icon: ShieldCheck },
};
