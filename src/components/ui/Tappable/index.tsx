import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import type { Point } from "@/lib/playing/neckGeometry";
import { TARGET } from "@/themes/tokens";
import { browserKeys } from "./browserKeys";
import { ExtraFinger } from "./ExtraFinger";
import { presses } from "./presses";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): void;
  /** A press leaves this same control under the finger, so a second one counts at once. */
  repeatable?: boolean;
  /** For a radio button: arrow keys choose in its group. Otherwise they move, and Space picks. */
  arrowsChoose?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size target that answers a press by sight and by feel. */
export function Tappable(props: TappableProps): ReactElement {
  const { onPress, repeatable = false, arrowsChoose, style, disabled, ...rest } = props;

  /** A press by keyboard or screen reader has no place. */
  function press(place?: Point): void {
    if (disabled || !presses.admit(place, repeatable)) return;
    onPress();
    void selectionAsync();
  }

  function pressAlone(event?: GestureResponderEvent): void {
    const { touches, pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    if (touches && !presses.isLoneTap(performance.now())) return;
    press(pageX || pageY ? { x: pageX, y: pageY } : undefined);
  }

  return (
    <ExtraFinger onTap={press}>
      <Pressable
        role="button"
        {...rest}
        {...(Platform.OS === "web" && browserKeys(rest.role, !!rest["aria-checked"], arrowsChoose))}
        disabled={disabled}
        onPress={pressAlone}
        style={({ pressed }) => [
          { minWidth: TARGET, minHeight: TARGET, opacity: disabled ? 0.35 : pressed ? 0.6 : 1 },
          style,
        ]}
      />
    </ExtraFinger>
  );
}
