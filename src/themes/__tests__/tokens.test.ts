import { renderHook } from "@testing-library/react-native";
import { useColorScheme } from "react-native";
import { usePalette } from "../tokens";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

function contrast(a, b) {
  const ratio = luminance(a) / luminance(b);
  return Math.max(ratio, 1 / ratio);
}

function paletteOf(scheme) {
  useColorScheme.mockReturnValue(scheme);
  return renderHook(usePalette).result.current;
}

const GROUNDS = ["page", "surface", "sheet", "control"];
const TEXT_ON = {
  text: GROUNDS,
  subtle: GROUNDS,
  danger: GROUNDS,
  onMark: ["note", "root"],
  onSelected: ["selected"],
  onCapo: ["capo"],
};

test.each(["light", "dark"])("all %s text has a contrast of 4.5 or more", (scheme) => {
  const palette = paletteOf(scheme);
  expect(palette.page).toBe(scheme === "dark" ? "#000000" : "#ffffff");
  for (const [ink, grounds] of Object.entries(TEXT_ON)) {
    for (const ground of grounds) {
      expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
    }
  }
});

test.each(["light", "dark"])("the %s capo, and the shading behind it, stand out", (scheme) => {
  const { capo, behindCapo, board, page } = paletteOf(scheme);
  for (const ground of [board, page]) {
    expect(contrast(capo, ground)).toBeGreaterThanOrEqual(3);
    expect(contrast(behindCapo, ground)).toBeGreaterThanOrEqual(1.5);
  }
});
