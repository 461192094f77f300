import { type ReactElement, useState } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Icon } from "../Icon";

type Watchers = Required<
  Pick<ScrollViewProps, "onLayout" | "onScroll" | "onContentSizeChange" | "scrollEventThrottle">
>;

/** Less than this is only the padding under the last row. */
const SLACK_POINTS = 16;

/** Shows an arrow while more lies below: phones hide their scroll bars at rest. */
export function ScrollCue(props: { children(watchers: Watchers): ReactElement }): ReactElement {
  const palette = usePalette();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View style={styles.area}>
      {props.children({
        onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
        onContentSizeChange: (_, height) => setContentHeight(height),
        onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
        scrollEventThrottle: 100,
      })}
      {contentHeight - offset - viewHeight > SLACK_POINTS && (
        <View testID="more-below" style={[styles.cue, { backgroundColor: palette.subtle }]}>
          <Icon name="down" tone="page" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  cue: {
    position: "absolute",
    bottom: 4,
    alignSelf: "center",
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
});
