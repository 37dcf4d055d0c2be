import { classParamsSchema } from "../../lib/schemas.js";
import { getAccountRoom, getRoom } from "../../realtime/rooms.js";

export function defineClassEvents({ realtime }) {
  realtime.defineEvent("class:update", classParamsSchema);
  realtime.defineEvent("enrollment:update", classParamsSchema);
}

/** Tells the staff of `classId` to refetch the class's data. */
export function emitClassUpdate({ realtime }, classId) {
  realtime.emitEvent(getRoom("class", classId, "staff"), "class:update", {
    classId,
  });
}

/** Reaches the other devices of `accountId`, which are not yet in the room of `classId`. */
export function emitClassAdded({ realtime }, { classId, accountId }) {
  realtime.emitEvent(getAccountRoom(accountId), "class:update", { classId });
}

/** Uses account rooms, because a pending student is not in the room of `classId`. */
export function emitEnrollmentUpdate({ realtime }, { classId, accountIds }) {
  realtime.emitEvent(accountIds.map(getAccountRoom), "enrollment:update", {
    classId,
  });
}

/** Notifies staff, displays and the affected students. `revokedAccountIds` lost their membership. `null` IDs are ignored. */
export function emitRosterUpdate(
  context,
  { classId, accountIds = [], revokedAccountIds = [] },
) {
  emitClassUpdate(context, classId);
  context.realtime.notifyDisplays(classId);
  emitEnrollmentUpdate(context, {
    classId,
    accountIds: [...accountIds, ...revokedAccountIds].filter(Boolean),
  });
  context.realtime.disconnectAccounts(revokedAccountIds.filter(Boolean));
}
