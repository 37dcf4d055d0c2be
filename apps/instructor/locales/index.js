import app from "./en/app.json";
import activities from "./en/activities.json";
import analytics from "./en/analytics.json";
import attendance from "./en/attendance.json";
import billing from "./en/billing.json";
import classes from "./en/classes.json";
import community from "./en/community.json";
import display from "./en/display.json";
import questions from "./en/questions.json";
import reports from "./en/reports.json";
import roster from "./en/roster.json";
import runs from "./en/runs.json";
import sessions from "./en/sessions.json";
import staff from "./en/staff.json";

export const locales = {
  app,
  activities,
  analytics,
  attendance,
  billing,
  classes,
  community,
  display,
  questions,
  reports,
  roster,
  runs,
  sessions,
  staff,
};
