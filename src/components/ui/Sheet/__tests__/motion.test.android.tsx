import { render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getAnimatedStyle } from "react-native-reanimated";
import { Sheet } from "..";

// With ANDROID_SYNCHRONOUSLY_UPDATE_UI_PROPS, buttons under an animated transform lose presses.
test("a sheet rises by its layout, not by a transform", () => {
  render(
    <GestureHandlerRootView>
      <Sheet name="Effects" header={null} onClose={() => {}} />
    </GestureHandlerRootView>,
  );
  const style = getAnimatedStyle(screen.getByLabelText("Effects"));
  expect(style.top).toBeGreaterThan(0);
  expect(style.transform).toBeUndefined();
});
