import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Tappable } from "../Tappable";

/** What lies around a sheet or a dialog. Keyboards and screen readers have other ways out. */
export function Scrim({ onPress }: { onPress(): void }): ReactElement {
  return <Tappable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
