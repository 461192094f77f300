import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useLandscape } from "@/hooks/useLandscape";
import { usePersistence } from "@/hooks/usePersistence";
import { usePlayer } from "@/hooks/usePlayer";
import { t } from "@/i18n";
import { EffectsSheet } from "@/screens/EffectsSheet";
import { Failure } from "@/screens/Failure";
import { InstrumentEditor } from "@/screens/InstrumentEditor";
import { InstrumentList } from "@/screens/InstrumentList";
import { OverlaySheet } from "@/screens/OverlaySheet";
import { Play } from "@/screens/Play";
import { useIsDark, usePalette } from "@/themes/tokens";
import { useAppFonts } from "@/themes/useAppFonts";
import type { Routes } from "@/types";

const Stack = createNativeStackNavigator<Routes>();

const framedAs =
  (kind: ComponentProps<typeof ScreenFrame>["kind"]) =>
  ({ children }: { children: ReactElement }): ReactElement => (
    <ScreenFrame kind={kind}>{children}</ScreenFrame>
  );

const showFailure = (props: FallbackProps): ReactElement => (
  <GestureHandlerRootView>
    <Failure {...props} />
  </GestureHandlerRootView>
);

/** A browser's Back goes back one screen, as Android's does. The address never changes. */
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => ({ routes: [{ name: "Play" }] }),
};

/** Mounted once the saved state is read, so that only the stored instrument's sound is decoded. */
function Audio(): null {
  usePlayer();
  return null;
}

function Screens(): ReactElement {
  const theme = useIsDark() ? DarkTheme : DefaultTheme;
  const background = usePalette().page;
  return (
    <NavigationContainer
      theme={{ ...theme, colors: { ...theme.colors, background } }}
      linking={BROWSER_HISTORY}
      documentTitle={{ formatter: () => t("appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={framedAs("page")}>
        <Stack.Screen
          name="Play"
          component={Play}
          layout={framedAs("stage")}
          options={{ autoHideHomeIndicator: true }}
        />
        <Stack.Screen name="InstrumentList" component={InstrumentList} />
        <Stack.Screen
          name="InstrumentEditor"
          component={InstrumentEditor}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Group
          screenLayout={framedAs("sheet")}
          screenOptions={{ presentation: "transparentModal", animation: "fade" }}
        >
          <Stack.Screen name="OverlaySheet" component={OverlaySheet} />
          <Stack.Screen name="EffectsSheet" component={EffectsSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App(): ReactElement {
  const stateLoaded = usePersistence();
  const fontsLoaded = useAppFonts();
  const backgroundColor = usePalette().page;
  useLandscape();
  return (
    <View style={{ flex: 1, backgroundColor }}>
      <StatusBar />
      {stateLoaded && <Audio />}
      <SafeAreaProvider>
        <ErrorBoundary fallbackRender={showFailure}>
          {stateLoaded && fontsLoaded && <Screens />}
        </ErrorBoundary>
      </SafeAreaProvider>
    </View>
  );
}
