import { View } from "react-native";
import { theme } from "../constants/theme";
import { useColor } from "../hooks/usePalette";

/** A decorative lucide icon. `color` is a color name, as for `Text`. */
export default function Icon({
  icon: LucideIcon,
  color = "primary",
  size = theme.sizes.icon,
  isFilled = false,
}) {
  const iconColor = useColor(color);

  return (
    <View aria-hidden>
      <LucideIcon
        color={iconColor}
        size={size}
        fill={isFilled ? iconColor : "none"}
      />
    </View>
  );
}
