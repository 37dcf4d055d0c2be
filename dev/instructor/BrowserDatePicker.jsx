import { theme } from "@rostrum/ui";

function getLocalParts(value) {
  const localTime = new Date(
    value.getTime() - value.getTimezoneOffset() * 60_000,
  ).toISOString();
  return { date: localTime.slice(0, 10), time: localTime.slice(11, 16) };
}

export default function BrowserDatePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}) {
  const parts = getLocalParts(value);
  const formatBound = (bound) =>
    bound && mode === "date" ? getLocalParts(bound).date : undefined;

  function handleChange({ target }) {
    if (target.value === "") return;
    const { date, time } = { ...parts, [mode]: target.value };
    onChange(new Date(`${date}T${time}`));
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
