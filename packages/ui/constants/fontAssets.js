import { theme } from "./theme";

export const fontAssets = {
  [theme.fonts.display]: require("../assets/fonts/SquadaOne-Regular.ttf"),
  [theme.fonts.regular]: require("../assets/fonts/Arimo-Regular.ttf"),
  [theme.fonts.bold]: require("../assets/fonts/Arimo-Bold.ttf"),
};
