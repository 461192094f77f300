import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Notices } from "@/components/Notices";
import { useLandscape } from "@/hooks/useLandscape";
import { usePersistence } from "@/hooks/usePersistence";
import { usePlayer } from "@/hooks/usePlayer";
import { t } from "@/i18n";
import { EffectsSheet } from "@/screens/EffectsSheet";
import { InstrumentEditor } from "@/screens/InstrumentEditor";
import { InstrumentList } from "@/screens/InstrumentList";
import { OverlaySheet } from "@/screens/OverlaySheet";
import { Play } from "@/screens/Play";
import { useIsDark, usePalette } from "@/themes/tokens";
import { useAppFonts } from "@/themes/useAppFonts";
import type { Routes } from "@/types";

const Stack = createNativeStackNavigator<Routes>();

const withNotices = ({ children }: { children: ReactElement }): ReactElement => (
  <>
    {children}
    <Notices />
  </>
);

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
      documentTitle={{ formatter: () => t("appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withNotices}>
        <Stack.Screen name="Play" component={Play} options={{ autoHideHomeIndicator: true }} />
        <Stack.Screen name="InstrumentList" component={InstrumentList} />
        <Stack.Screen
          name="InstrumentEditor"
          component={InstrumentEditor}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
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
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar />
      {stateLoaded && <Audio />}
      <SafeAreaProvider>{stateLoaded && fontsLoaded && <Screens />}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
