import { type TextStyle, useColorScheme } from "react-native";

const marks = {
  note: "#40e0d0",
  root: "#ff69b6",
  touch: "#ffd700",
  onMark: "#1c1917",
};

const light = {
  ...marks,
  page: "#ffffff",
  surface: "#f4f4f5",
  sheet: "#fafaf9",
  scrim: "rgba(0,0,0,0.4)",
  control: "#ececee",
  text: "#1c1917",
  // Dark enough for 4.5:1 on controls too.
  subtle: "#6b645f",
  danger: "#b91c1c",
  selected: "#000000",
  onSelected: "#ffffff",
  accent: "#0d9488",
  thumb: "#ffffff",
  track: "#a8a29e",
  board: "#f7f7f8",
  strumZone: "#ececee",
  behindCapo: "#c4c4ca",
  capo: "#3f3f46",
  onCapo: "#ffffff",
  fretWire: "#d6d3d1",
  nut: "#78716c",
  string: "#8a837d",
  stringBlur: "#ffe766",
  listen: "#2563eb",
  listenFill: "#cfe0fe",
};

export type Palette = typeof light;

const dark: Palette = {
  ...marks,
  page: "#000000",
  surface: "#1a1a1a",
  sheet: "#111827",
  scrim: "rgba(0,0,0,0.6)",
  control: "#272c36",
  text: "#f9fafb",
  subtle: "#9ca3af",
  danger: "#fca5a5",
  selected: "#ffffff",
  onSelected: "#000000",
  accent: "#14b8a6",
  thumb: "#ffffff",
  track: "#4b5563",
  board: "#1a1a1a",
  strumZone: "#262626",
  behindCapo: "#4a4a52",
  capo: "#d1d5db",
  onCapo: "#1c1917",
  fretWire: "#3a3a3c",
  nut: "#d1d5db",
  string: "#9ca3af",
  stringBlur: "#857000",
  listen: "#60a5fa",
  listenFill: "#1e3260",
};

export const useIsDark = (): boolean => useColorScheme() === "dark";
export const usePalette = (): Palette => (useIsDark() ? dark : light);

export const RADIUS = { small: 10, medium: 14, large: 20, sheet: 28, pill: 999 };

/** The least size of anything that can be tapped. */
export const TARGET = 44;

export const FONT = { regular: "Inter-Regular", strong: "Inter-SemiBold" };

export const TYPE = {
  caption: { fontFamily: FONT.regular, fontSize: 11 },
  detail: { fontFamily: FONT.regular, fontSize: 12 },
  body: { fontFamily: FONT.regular, fontSize: 15 },
  control: { fontFamily: FONT.strong, fontSize: 13 },
  heading: { fontFamily: FONT.strong, fontSize: 15 },
  title: { fontFamily: FONT.strong, fontSize: 17 },
  readout: { fontFamily: FONT.strong, fontSize: 22 },
} satisfies Record<string, TextStyle>;
