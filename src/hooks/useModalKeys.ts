import { type RefObject, useEffect } from "react";
import { BackHandler, type View } from "react-native";

/** Android's back button dismisses the panel. */
export function useModalKeys(_panel: RefObject<View | null>, onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
