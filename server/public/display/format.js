export function formatPercent(count, total) {
  return `${total > 0 ? Math.round((100 * count) / total) : 0}%`;
}

/** Returns "482 916" for "482916", and "" for `null`. */
export function formatFallbackCode(fallbackCode) {
  return fallbackCode
    ? `${fallbackCode.slice(0, 3)} ${fallbackCode.slice(3)}`
    : "";
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
