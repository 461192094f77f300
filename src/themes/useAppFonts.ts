import { useFonts } from "expo-font";
import { FONT } from "./tokens";

/** True once text can be drawn, in the system font if need be. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONT.regular]: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
    [FONT.strong]: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  });
  return loaded || error !== null;
}
