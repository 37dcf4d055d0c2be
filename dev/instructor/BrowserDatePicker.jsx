import { theme } from "@rostrum/ui";

/** Returns `{ date: "2027-01-11", time: "09:30" }` for `value` in `timeZone`. */
function getZonedParts(value, timeZone) {
  // The Swedish locale formats dates and times as ISO 8601.
  const [date, time] = value.toLocaleString("sv-SE", { timeZone }).split(" ");
  return { date: date.padStart(10, "0"), time: time.slice(0, 5) };
}

function parseAsUtc({ date, time }) {
  return Date.parse(`${date}T${time}Z`);
}

/** The inverse of `getZonedParts`. */
function parseZonedParts(parts, timeZone) {
  const utcMs = parseAsUtc(parts);
  const getOffsetMs = (timeMs) =>
    parseAsUtc(getZonedParts(new Date(timeMs), timeZone)) - timeMs;
  // The offset at `utcMs` can be on the other side of a daylight saving transition.
  const estimatedMs = utcMs - getOffsetMs(utcMs);
  return new Date(utcMs - getOffsetMs(estimatedMs));
}

export default function BrowserDatePicker({
  label,
  mode,
  value,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
}) {
  const parts = getZonedParts(value, timeZone);
  const formatBound = (bound) =>
    bound && mode === "date" ? getZonedParts(bound, timeZone).date : undefined;

  function handleChange({ target }) {
    if (target.value === "") return;
    onChange(parseZonedParts({ ...parts, [mode]: target.value }, timeZone));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      min={formatBound(minimumDate)}
      max={formatBound(maximumDate)}
      onChange={handleChange}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  height: 36,
  padding: `0 ${theme.spacing.md}px`,
  border: `1px solid ${theme.colors.brand}`,
  borderRadius: theme.radius.chip,
  background: "none",
  color: theme.colors.brand,
  fontFamily: theme.fonts.bold,
  fontSize: theme.typography.label.fontSize,
};
