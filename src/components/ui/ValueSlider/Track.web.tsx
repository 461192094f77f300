import { type ReactElement, useRef } from "react";
import { TARGET } from "@/themes/tokens";
import type { TrackProps } from "./types";

const STYLE = {
  position: "relative",
  width: "100%",
  // Taller than its place, so that the focus ring goes round the caption, not through it.
  height: TARGET + 16,
  margin: "-8px 0",
  outlineOffset: 2,
  // Or a browser takes a drag to the right for its own back swipe.
  touchAction: "none",
} as const;

/** The browser's own, which knows keys, and its own finger among several. */
export function Track({ limits, step, onChange, ...props }: TrackProps): ReactElement {
  const grain = useRef(1);
  const grab = (): number => (grain.current = step);
  const letGo = (): number => (grain.current = 1);
  return (
    <input
      type="range"
      aria-label={props.name}
      aria-valuetext={props.valueText}
      {...limits}
      step={Math.min(...props.steps)}
      value={props.value}
      onChange={({ target }) =>
        onChange(Math.round(target.valueAsNumber / grain.current) * grain.current)
      }
      onTouchStart={grab}
      onTouchEnd={letGo}
      onTouchCancel={letGo}
      // A tap moves it only after the lift, as a mouse.
      onMouseDown={grab}
      onMouseUp={letGo}
      style={{ ...STYLE, accentColor: props.color }}
    />
  );
}
