import { G, Path, Svg } from "react-native-svg";
import { theme } from "../constants/theme";

export default function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2}
      >
        <Path
          d="M2 7V5a3 3 0 0 1 3-3h2M17 2h2a3 3 0 0 1 3 3v2M22 17v2a3 3 0 0 1-3 3h-2M7 22H5a3 3 0 0 1-3-3v-2"
          stroke={theme.colors.accent}
        />
        <Path
          d="m7 12.5 3.5 3.5 7-7.5"
          stroke={theme.colors.brand}
          strokeWidth={2.4}
        />
      </G>
    </Svg>
  );
}
