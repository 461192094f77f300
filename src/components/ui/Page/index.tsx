import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { coveredIf } from "../covered";
import { Label } from "../Label";

interface Props {
  title: string;
  leading: ReactNode;
  trailing: ReactNode;
  /** Covers the page, and hides it from screen readers. */
  dialog?: ReactNode;
  children: ReactNode;
}

/** A full screen under a header, clear of notches and system bars. */
export function Page({ title, leading, trailing, dialog, children }: Props): ReactElement {
  return (
    <View style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View style={styles.column} {...coveredIf(!!dialog)}>
          <View style={styles.header}>
            {leading}
            <Label type="title" role="heading" numberOfLines={1} style={styles.fill}>
              {title}
            </Label>
            {trailing}
          </View>
          {children}
        </View>
      </SafeAreaView>
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: 1000, paddingHorizontal: 12 },
  header: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
});
