import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { type Palette, usePalette } from "@/themes/tokens";

/** Strokes on a 24-point grid. */
const PATHS = {
  back: "M15 5l-7 7 7 7",
  check: "M5 13l4.5 4.5L19 7",
  close: "M6 6l12 12M18 6L6 18",
  copy: "M9 9h11v11H9zM5 15H4V4h11v1",
  down: "M5 9l7 7 7-7",
  edit: "M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5",
  effects: "M6 4v16M12 4v16M18 4v16M3.5 15h5M9.5 8h5M15.5 13h5",
  instrument:
    "M11 13l8-8M18 3l3 3M13 8.5c-2-1-4 0-4.5 2.5C4 11 1.5 15 5.3 18.7S13 20 13 15.5c2.5-.5 3.5-2.5 2.5-4.5",
  minus: "M5 12h14",
  notes:
    "M9 18V6l11-2v12M9 18a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0M20 16a2.5 2.5 0 1 1-5 0 2.5 2.5 0 0 1 5 0",
  play: "M7 5l12 7-12 7z",
  plus: "M5 12h14M12 5v14",
  stop: "M7 7h10v10H7z",
  trash: "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13",
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

export function Icon({ name, tone = "text", size = 20 }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d={PATHS[name]}
        fill={name === "play" || name === "stop" ? color : "none"}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
