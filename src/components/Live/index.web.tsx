// Written straight to the page: on a slow device, any React render makes a note's frame late.
import { mapValues } from "es-toolkit";
import { type ReactElement, type RefObject, useLayoutEffect, useRef } from "react";
import { ON_CHANGE, useLive } from "@/store/live";
import type { Box, LiveProps, Select } from "./types";

function useLiveElement<T>(
  select: Select<T>,
  write: (element: HTMLElement, selected: T) => void,
): RefObject<HTMLDivElement | null> {
  const ref = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => useLive.subscribe(select, (next) => write(ref.current!, next), ON_CHANGE));
  return ref;
}

function elementOf({ testID, style }: Box): HTMLElement {
  const element = document.createElement("div");
  element.dataset.testid = testID;
  const css = mapValues(style, (value) => (typeof value === "number" ? `${value}px` : value));
  Object.assign(element.style, css, { boxSizing: "border-box", borderStyle: "solid" });
  return element;
}

export function LiveText<T>({ select, show }: LiveProps<T, string>): ReactElement {
  return <span ref={useLiveElement(select, (span, next) => (span.textContent = show(next)))} />;
}

export function LiveBoxes<T>({ select, show }: LiveProps<T, Box[]>): ReactElement {
  const ref = useLiveElement(select, (div, next) =>
    div.replaceChildren(...show(next).map(elementOf)),
  );
  return <div ref={ref} style={{ position: "absolute", inset: 0 }} />;
}

export const useLiveTestID = (select: Select<string | undefined>): object => ({
  ref: useLiveElement(select, (element, testID = "") => (element.dataset.testid = testID)),
});

/** In a browser `scheduleOnUI` would wait for the next frame. */
export const runWorklet = <Args extends unknown[]>(
  worklet: (...args: Args) => void,
  ...args: Args
): void => worklet(...args);
