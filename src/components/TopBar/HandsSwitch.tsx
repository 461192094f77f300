import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { HANDS } from "@/lib/instrument/hands";
import { updateSession, useSaved } from "@/store/saved";
import { RADIUS, TARGET, usePalette } from "@/themes/tokens";
import { Label } from "../ui/Label";
import { Tappable } from "../ui/Tappable";

/** One hand or Two hands. Its words wrap, so that it fits the bar of the smallest screen. */
export function HandsSwitch(): ReactElement {
  const palette = usePalette();
  const chosen = useSaved(({ session }) => session.hands);
  return (
    <View
      role="radiogroup"
      aria-label={t("hands.title")}
      style={[styles.track, { backgroundColor: palette.control }]}
    >
      {HANDS.map((hands) => (
        <Tappable
          key={hands}
          repeatable
          arrowsChoose
          role="radio"
          aria-checked={hands === chosen}
          aria-label={t(`hands.${hands}`)}
          onPress={() => updateSession({ hands })}
          style={[styles.option, hands === chosen && { backgroundColor: palette.selected }]}
        >
          <Label
            type="control"
            tone={hands === chosen ? "onSelected" : "text"}
            maxFontSizeMultiplier={1}
            style={styles.text}
          >
            {t(`hands.${hands}`)}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.medium },
  option: { width: TARGET, justifyContent: "center", borderRadius: RADIUS.medium },
  text: { fontSize: 11, lineHeight: 13, textAlign: "center" },
});
