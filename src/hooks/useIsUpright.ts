import { useWindowDimensions } from "react-native";

/** The narrowest screen that the app is laid out for. */
const MIN_WIDTH = 568;

/** Whether the screen has to be turned. An upright tablet is wide enough as it is. */
export function useIsUpright(): boolean {
  const { width, height } = useWindowDimensions();
  return width < Math.min(height, MIN_WIDTH);
}
