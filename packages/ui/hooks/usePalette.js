import { createContext, useContext } from "react";
import { theme } from "../constants/theme";

/** Set by every component that paints a background: "light" or "brand". */
export const PaletteContext = createContext("light");

export function usePalette() {
  return theme.palettes[useContext(PaletteContext)];
}

/** Resolves `colorName` in the current palette, then in `theme.colors`. */
export function useColor(colorName) {
  return usePalette()[colorName] ?? theme.colors[colorName];
}
