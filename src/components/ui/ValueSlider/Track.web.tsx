import { clamp } from "es-toolkit";
import { type PointerEvent, type ReactElement, useRef } from "react";
import { TARGET } from "@/themes/tokens";
import { preventFlings } from "../preventFlings";
import type { TrackProps } from "./types";

/** The width of Chromium's thumb, whose centre stops half of that from each end. */
const THUMB_POINTS = 16;

const AREA = {
  position: "relative",
  display: "flex",
  // Taller than its place, so that the focus ring goes round the caption, not through it.
  height: TARGET + 16,
  margin: "-8px 0",
  cursor: "pointer",
  // Or a browser takes a drag to the right for its own back swipe.
  touchAction: "none",
} as const;

const INPUT = {
  width: "100%",
  margin: 0,
  background: "none",
  outlineOffset: 2,
  pointerEvents: "none",
} as const;

/**
 * The browser's own slider draws the value, and serves keys and screen readers. Pointers are
 * followed here: Chromium's ignores a drag's first 15 points, and all of one that starts downwards.
 */
export function Track({ limits, step, onChange, ...props }: TrackProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);

  function follow({ currentTarget, pointerId, clientX }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { x, width } = currentTarget.getBoundingClientRect();
    const share = clamp((clientX - x - THUMB_POINTS / 2) / (width - THUMB_POINTS), 0, 1);
    const value = Math.round((limits.min + share * (limits.max - limits.min)) / step) * step;
    if (value !== props.value) onChange(value);
  }

  function grab(event: PointerEvent): void {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    follow(event);
  }

  return (
    <div
      ref={preventFlings}
      onPointerDown={grab}
      onPointerMove={follow}
      onClick={() => input.current!.focus()}
      style={AREA}
    >
      <input
        ref={input}
        type="range"
        aria-label={props.name}
        aria-valuetext={props.valueText}
        {...limits}
        step={Math.min(...props.steps)}
        value={props.value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        style={{ ...INPUT, accentColor: props.color }}
      />
    </div>
  );
}
