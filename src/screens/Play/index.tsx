import { useNavigationState } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Fingerboard } from "@/components/Fingerboard";
import { TOP_BAR_HEIGHT, TopBar } from "@/components/TopBar";
import { preventFlings } from "@/components/ui/preventFlings";
import { useAppState } from "@/hooks/useAppState";
import { useIsUpright } from "@/hooks/useIsUpright";
import { player } from "@/player";
import { activeInstrument, useOverlay, useSaved } from "@/store/saved";
import type { ScreenProps } from "@/types";
import { StageMode } from "./StageMode";
import { useStrayFingers } from "./useStrayFingers";

const SIDE_MARGIN = 8;
/** Nearer the edge, an upstroke would start a system gesture. */
const BOTTOM_MARGIN = 20;

export function Play({ navigation }: ScreenProps<"Play">): ReactElement {
  const instrument = useSaved(activeInstrument);
  const overlay = useOverlay();
  const labels = useSaved((state) => state.session.overlayLabels);
  const hands = useSaved((state) => state.session.hands);
  // The sheets leave the neck in sight, and let its notes ring on.
  const inSight = useNavigationState(({ routes }) =>
    routes.every(({ name }) => name !== "InstrumentList"),
  );
  const appState = useAppState();
  const isUpright = useIsUpright();
  const playable = inSight && !isUpright && appState !== "background" && appState !== "inactive";
  useEffect(() => (playable ? () => player.endAccompaniment() : undefined), [playable]);

  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const x = Math.max(insets.left, SIDE_MARGIN);
  const y = insets.top + TOP_BAR_HEIGHT;
  const width = screen.width - x - Math.max(insets.right, SIDE_MARGIN);
  const height = screen.height - y - Math.max(insets.bottom, BOTTOM_MARGIN);
  useStrayFingers(hands, y);

  return (
    <View ref={preventFlings} style={styles.screen}>
      {playable && <StageMode />}
      <View style={[styles.bar, { width, marginLeft: x, marginTop: insets.top }]}>
        <TopBar
          instrument={instrument}
          overlay={overlay}
          width={width}
          // A phone takes a moment to cover the bar.
          onOpen={(route) => navigation.isFocused() && navigation.navigate(route)}
        />
      </View>
      <Fingerboard
        area={{ x, y, width, height }}
        instrument={instrument}
        hands={hands}
        overlay={overlay}
        labels={labels}
        playable={playable}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  // First for screen readers, and on top for fingers.
  bar: { zIndex: 1 },
});
