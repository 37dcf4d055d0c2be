import deburr from "lodash-es/deburr.js";
import union from "lodash-es/union.js";
import { createLookup } from "../../lib/lookup.js";
import { getExternalIdKey } from "../students/studentFields.js";

export const REQUEST_REASONS = [
  "roster_match",
  "no_match",
  "same_name",
  "different_rows",
  "row_linked",
  "row_removed",
];

const MAX_MATCH_COUNT = 5;

/** Ignores order, case, diacritics, initials and nicknames: "Diallo, Amara K. (Ama)" equals "Amara Diallo". */
function getNameKey({ name }) {
  return deburr(name.normalize("NFD"))
    .toLowerCase()
    .replace(/\(.*\)/, "")
    .split(/[\s,.-]+/)
    .filter((word) => !/^[a-z]?$/.test(word))
    .sort()
    .join(" ");
}

function getMatchReason(matches) {
  if (matches.length > 1) return "different_rows";
  if (matches[0].status === "removed") return "row_removed";
  return matches[0].accountId ? "row_linked" : "roster_match";
}

/**
 * Returns a function from a request (`accountId`, `externalId`, `name`, `email`) to the `matches` among
 * `rosterRows` and a `reason`. Only "roster_match" may be linked without the instructor's decision.
 */
export function createRequestMatcher(rosterRows) {
  const findByAccountId = createLookup(rosterRows, (row) => row.accountId);
  const findByExternalId = createLookup(rosterRows, getExternalIdKey);
  const findByEmail = createLookup(rosterRows, (row) => row.email);
  const findByName = createLookup(rosterRows, getNameKey);

  return function matchRequest(request) {
    const idMatches = findByExternalId(getExternalIdKey(toNewStudent(request)));
    // Rows can share an email; the ID then selects one of them.
    const emailMatches =
      idMatches[0]?.email === request.email
        ? []
        : findByEmail(request.email).slice(0, MAX_MATCH_COUNT);
    const matches = union(
      findByAccountId(request.accountId),
      idMatches,
      emailMatches,
    );
    if (matches.length > 0) return { reason: getMatchReason(matches), matches };

    const nameMatches = findByName(getNameKey(request)).slice(
      0,
      MAX_MATCH_COUNT,
    );
    return {
      reason: nameMatches.length > 0 ? "same_name" : "no_match",
      matches: nameMatches,
    };
  };
}

/** The email is the ID of a student who gave none. */
export function toNewStudent({ externalId, name, email }) {
  return { externalId: externalId ?? email, name, email };
}

/** Returns the matched `requests` that need no decision, without those that compete for a row, an ID or a name. */
export function selectUnambiguousRequests(requests) {
  const getTargetKey = (request) =>
    request.matches[0]?.id ?? getExternalIdKey(toNewStudent(request));
  const findByTarget = createLookup(requests, getTargetKey);
  const findByName = createLookup(requests, getNameKey);

  return requests.filter((request) => {
    if (findByTarget(getTargetKey(request)).length > 1) return false;
    if (request.reason === "no_match") {
      return findByName(getNameKey(request)).length <= 1;
    }
    return request.reason === "roster_match";
  });
}
