export const colors = {
  brand: "#255586",
  brandDark: "#173A5E",
  brandTint: "#DFEBF3",
  accent: "#74ACD3",
  background: "#FBF1E5",
  surface: "#FFFCF7",
  divider: "#E4D8C8",
  text: "#333333",
  textMuted: "#5A6572",
  textOnBrandMuted: "#CFE2F0",
};

export const tones = {
  info: { color: colors.brand, fill: colors.brandTint },
  success: { color: "#256B2A", fill: "#DDEFD9" },
  warning: { color: "#8A5200", fill: "#FBE3B8", chartColor: "#D68F1E" },
  danger: { color: "#B3261E", fill: "#F9DCD7" },
  excused: { color: "#57479B", fill: "#E6E0F5" },
};

// The display font is for fixed headings and figures only.
export const textStyles = {
  figure: {
    fontName: "display",
    size: 32,
    lineHeight: 34,
    color: colors.brand,
  },
  heading: {
    fontName: "display",
    size: 17,
    lineHeight: 20,
    color: colors.brand,
  },
  title: {
    fontName: "bold",
    size: 20,
    lineHeight: 26,
    color: colors.background,
  },
  subtitle: {
    fontName: "bold",
    size: 11,
    lineHeight: 16,
    color: colors.brandDark,
  },
  strong: {
    fontName: "bold",
    size: 9,
    lineHeight: 13,
    color: colors.brandDark,
  },
  body: { fontName: "regular", size: 9, lineHeight: 13, color: colors.text },
  caption: {
    fontName: "regular",
    size: 8,
    lineHeight: 11,
    color: colors.textMuted,
  },
};

const PAGE_WIDTH = 595;
const MARGIN = 40;

/** A4, in points. */
export const page = {
  width: PAGE_WIDTH,
  height: 842,
  left: MARGIN,
  right: PAGE_WIDTH - MARGIN,
  contentWidth: PAGE_WIDTH - 2 * MARGIN,
  contentTop: 62,
  contentBottom: 790,
};

export const CARD_RADIUS = 4;
