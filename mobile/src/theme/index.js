// Every colour, size and type style of the app. LOOK.md says how they are used.

export const colors = {
  primary: "#2563EB",
  primaryDark: "#1D4ED8",
  onPrimary: "#FFFFFF",
  page: "#F3F4F6",
  signInPage: "#EEF2FF",
  card: "#FFFFFF",
  cardHeader: "#F9FAFB",
  border: "#E5E7EB",
  inputBorder: "#868E9C",
  text: "#111827",
  secondary: "#4B5563",
  muted: "#6B7280",
  scrim: "rgba(17, 24, 39, 0.55)",
  transparent: "transparent",
};

/** A state's colours. It is always shown with its icon and a word as well. */
export const tones = {
  neutral: { text: colors.secondary, background: colors.page, border: colors.border, icon: "circle-outline" },
  info: { text: "#1D4ED8", background: "#DBEAFE", border: "#BFDBFE", icon: "information-outline" },
  success: { text: "#15803D", background: "#DCFCE7", border: "#BBF7D0", icon: "check-circle-outline" },
  warning: { text: "#92400E", background: "#FEF3C7", border: "#FDE68A", icon: "alert-outline" },
  danger: { text: "#B91C1C", background: "#FEF2F2", border: "#FECACA", icon: "alert-circle-outline" },
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { small: 10, card: 16, pill: 999 };

export const sizes = { touch: 48, bar: 60, sidebar: 256, form: 720, page: 1120, wideFrom: 900 };

export const shadows = { raised: "0 8px 24px rgba(17, 24, 39, 0.12)" };

// Line heights leave room for Devanagari's marks above and below the line.
export const typography = {
  count: { fontSize: 24, lineHeight: 32, fontWeight: "800" },
  title: { fontSize: 22, lineHeight: 31, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: "700" },
  subheading: { fontSize: 16, lineHeight: 24, fontWeight: "600" },
  input: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 22, fontWeight: "600" },
  caption: { fontSize: 14, lineHeight: 20 },
};
