// A phone tells both React Native and Gesture Handler of a touch.
import { fireEvent } from "@testing-library/react-native";
import { GestureDetector } from "react-native-gesture-handler";

/** React Native's event, with the number of fingers that are down after it. */
export function nativeTouch(fingers, { x, y } = { x: 100, y: 200 }) {
  const place = { pageX: x, pageY: y };
  return { nativeEvent: { ...place, touches: Array(fingers), changedTouches: [place] } };
}

export const landOnScreen = (view, fingers, place) =>
  fireEvent(view, "touchStart", nativeTouch(fingers, place));

/** Gesture Handler's event. */
export const touchAt = ({ x, y }) => ({ changedTouches: [{ absoluteX: x, absoluteY: y }] });

export const gestureOf = (view) =>
  view.type === GestureDetector ? view.props.gesture.handlers : gestureOf(view.parent);
