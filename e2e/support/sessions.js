import { confirmDialog, pressButton } from "./actions.js";
import { openClass } from "./classes.js";

/** Cold-starts the instructor app and opens the live session. */
export async function openLiveSession(openApp, staff) {
  const page = await openApp("instructor", staff);
  await pressButton(page, "Return to the live session");
  return page;
}

/** Cold-starts the student app and opens the scanner. */
export async function openScanner(openApp, student) {
  const page = await openApp("student", student);
  await pressButton(page, "Scan");
  return page;
}

/** Goes from the Classes tab to the sessions of Biology 101, which must not be live. */
export async function openSessionList(page) {
  await openClass(page);
  await pressButton(page, "Sessions", "radio");
}

export async function openNewestResults(page) {
  await openSessionList(page);
  await page
    .getByRole("button", { name: /attended/ })
    .first()
    .click();
}

export async function confirmEndSession(page) {
  await pressButton(page, "End session");
  await confirmDialog(page, "End session");
}

/** Marks a student from an attendance list. */
export async function markStudent(page, name, status) {
  await getStudentRow(page, name).click();
  await pressButton(page, status, "radio");
  await pressButton(page, "Save");
}

export function getStudentRow(page, name) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

export function getCounter(page, checkedInCount, studentCount) {
  return page.getByRole("group", {
    name: `${checkedInCount} / ${studentCount} checked in`,
    exact: true,
  });
}
