import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TARGET } from "@/themes/tokens";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size target that answers a press by sight and by feel. */
export function Tappable({ onPress, style, disabled, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => {
        onPress();
        void selectionAsync();
      }}
      style={({ pressed }) => [
        { minWidth: TARGET, minHeight: TARGET, opacity: disabled ? 0.35 : pressed ? 0.6 : 1 },
        style,
      ]}
    />
  );
}
