import { useNavigationState } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { Fingerboard } from "@/components/Fingerboard";
import { TOP_BAR_HEIGHT, TopBar } from "@/components/TopBar";
import { useAppState } from "@/hooks/useAppState";
import { activeInstrument, useOverlay, useSaved } from "@/store/saved";
import type { ScreenProps } from "@/types";
import { StageMode } from "./StageMode";

const MIN_MARGIN = 8;

export function Play({ navigation }: ScreenProps<"Play">): ReactElement {
  const instrument = useSaved(activeInstrument);
  const overlay = useOverlay();
  const labels = useSaved((state) => state.session.overlayLabels);
  // The sheets leave the neck in sight, and let its notes ring on.
  const inSight = useNavigationState(({ routes }) =>
    routes.every(({ name }) => name !== "InstrumentList"),
  );
  const appState = useAppState();
  const playable = inSight && appState !== "background" && appState !== "inactive";

  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [left, right, bottom] = [insets.left, insets.right, insets.bottom].map((inset) =>
    Math.max(inset, MIN_MARGIN),
  );
  const width = frame.width - left - right;

  return (
    <View style={{ width, marginLeft: left, marginTop: insets.top }}>
      {playable && <StageMode />}
      <TopBar
        instrument={instrument}
        overlay={overlay}
        width={width}
        onOpen={navigation.navigate}
      />
      <Fingerboard
        instrument={instrument}
        overlay={overlay}
        labels={labels}
        playable={playable}
        width={width}
        height={frame.height - insets.top - TOP_BAR_HEIGHT - bottom}
      />
    </View>
  );
}
