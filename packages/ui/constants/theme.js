const colors = {
  brand: "#255586",
  brandDark: "#173A5E",
  brandTint: "#DFEBF3",
  // Decoration and fills only: its contrast is too low for small text.
  accent: "#74ACD3",
  background: "#FBF1E5",
  surface: "#FFFCF7",
  divider: "#E4D8C8",
  text: "#333333",
  textMuted: "#5A6572",
  textOnBrandMuted: "#CFE2F0",
  success: "#256B2A",
  successFill: "#DDEFD9",
  warning: "#8A5200",
  warningFill: "#FBE3B8",
  warningChart: "#D68F1E",
  danger: "#B3261E",
  // Not a palette key, so it is the same on every background.
  onDangerFill: "#B3261E",
  dangerFill: "#F9DCD7",
  excused: "#57479B",
  excusedFill: "#E6E0F5",
  disabledFill: "#DDD6CA",
  disabledText: "#5C5C5C",
  switchTrack: "#948C80",
  backdrop: "#0E1F33",
  backdropTranslucent: "#0E1F33A0",
  shadow: "#0E1F3350",
  camera: "#1C2530",
  qrModule: "#000000",
  qrBackground: "#FFFFFF",
  transparent: "transparent",
};

const fonts = {
  display: "SquadaOne-Regular",
  regular: "Arimo-Regular",
  bold: "Arimo-Bold",
};

function defineDisplayStyle(fontSize) {
  return {
    fontFamily: fonts.display,
    fontSize,
    lineHeight: Math.round(fontSize * 1.15),
    textTransform: "uppercase",
  };
}

export const theme = {
  colors,
  fonts,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { card: 5, input: 10, button: 12, sheet: 20, chip: 20, round: 999 },
  borderWidth: { thin: 1, outline: 2 },
  sizes: { touchTarget: 44, control: 50, header: 60, icon: 22, smallIcon: 16 },
  opacity: { pressed: 0.7, disabled: 0.45 },

  // Squada One is for fixed text and figures only: it is uppercase, and its 1 looks like I.
  typography: {
    hero: defineDisplayStyle(56),
    figure: defineDisplayStyle(38),
    title: defineDisplayStyle(30),
    heading: defineDisplayStyle(22),
    overline: defineDisplayStyle(14),
    prompt: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29 },
    subtitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
    smallStrong: { fontFamily: fonts.bold, fontSize: 12.5, lineHeight: 16 },
    code: {
      fontFamily: fonts.bold,
      fontSize: 30,
      lineHeight: 36,
      letterSpacing: 3,
    },
  },

  /** Pairs of a foreground color name and a fill, for badges, notices and tiles. */
  tones: {
    info: { colorName: "brand", fill: colors.brandTint },
    success: { colorName: "success", fill: colors.successFill },
    warning: { colorName: "warning", fill: colors.warningFill },
    danger: { colorName: "onDangerFill", fill: colors.dangerFill },
    excused: { colorName: "excused", fill: colors.excusedFill },
  },

  /** Semantic colors for content on a light or a brand background. */
  palettes: {
    light: {
      text: colors.text,
      strong: colors.brandDark,
      muted: colors.textMuted,
      primary: colors.brand,
      onPrimary: colors.background,
      danger: colors.danger,
      track: colors.brandTint,
      progress: colors.brand,
    },
    brand: {
      text: colors.background,
      strong: colors.background,
      muted: colors.textOnBrandMuted,
      primary: colors.background,
      onPrimary: colors.brand,
      danger: colors.dangerFill,
      track: colors.brandDark,
      progress: colors.accent,
    },
  },
};
