import { type ReactElement, useState } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Icon } from "../Icon";

type Watchers = Required<
  Pick<ScrollViewProps, "onLayout" | "onScroll" | "onContentSizeChange" | "scrollEventThrottle">
>;
type Scroll = Record<"viewHeight" | "contentHeight" | "offset", number>;

/** Less than this is only the padding beside a row. */
const SLACK_POINTS = 16;

function Arrow({
  scroll,
  side,
}: {
  scroll: StoreApi<Scroll>;
  side: "above" | "below";
}): ReactElement | null {
  const backgroundColor = usePalette().subtle;
  const more = useStore(
    scroll,
    ({ viewHeight, contentHeight, offset }) =>
      (side === "above" ? offset : contentHeight - offset - viewHeight) > SLACK_POINTS,
  );
  if (!more) return null;
  return (
    <View testID={`more-${side}`} style={[styles.arrow, styles[side], { backgroundColor }]}>
      <Icon name="down" tone="page" size={16} />
    </View>
  );
}

/** Shows an arrow at each end that hides more: phones show no scroll bar at rest. */
export function ScrollCue(props: { children(watchers: Watchers): ReactElement }): ReactElement {
  // Not React state, which would render the whole content at every step of a scroll.
  const [scroll] = useState(() =>
    createStore<Scroll>(() => ({ viewHeight: Infinity, contentHeight: 0, offset: 0 })),
  );
  return (
    <View style={styles.area}>
      {props.children({
        onLayout: ({ nativeEvent }) => scroll.setState({ viewHeight: nativeEvent.layout.height }),
        onContentSizeChange: (_, contentHeight) => scroll.setState({ contentHeight }),
        onScroll: ({ nativeEvent }) => scroll.setState({ offset: nativeEvent.contentOffset.y }),
        scrollEventThrottle: 16,
      })}
      <Arrow scroll={scroll} side="above" />
      <Arrow scroll={scroll} side="below" />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  arrow: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
  above: { top: -4, transform: [{ rotate: "180deg" }] },
  below: { bottom: 2 },
});
