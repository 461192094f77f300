// How a fingertip moves, in millimetres and milliseconds. Nothing here knows the playing rules.
import { clamp } from "es-toolkit";
import type { Point } from "@/lib/playing/neckGeometry";

/** Points in a millimetre, at 160 to the inch. */
export const MM = 6.3;

/** Draws a number, evenly. */
export type Between = (low: number, high: number) => number;
/** How far a finger has been moved, some time after the motion began. Motions add up. */
export type Motion = (ms: number) => Point;

/** Draws from the normal distribution around 0, by Box and Muller's method. */
export const normal = (between: Between, deviation: number): number =>
  deviation * Math.sqrt(-2 * Math.log(1 - between(0, 1))) * Math.cos(between(0, 2 * Math.PI));

export const scaled = ({ x, y }: Point, by: number): Point => ({ x: x * by, y: y * by });

/** The share of an aimed movement that is done: the course with the least jerk. */
function minimumJerk(time: number): number {
  const t = clamp(time, 0, 1);
  return t ** 3 * (10 - 15 * t + 6 * t * t);
}

/** It curves if the way along the neck takes `arc` times as long as the way across. */
export const stroke =
  (by: Point, durationMs: number, arc = 1): Motion =>
  (ms) => ({
    x: by.x * minimumJerk(ms / durationMs / arc),
    y: by.y * minimumJerk(ms / durationMs),
  });

/** From one turn of a rocking finger to the next, as a pendulum goes. */
export const swing =
  (by: Point, durationMs: number): Motion =>
  (ms) =>
    scaled(by, Math.sin((Math.PI / 2) * clamp(ms / durationMs, 0, 1)) ** 2);

/** Every hand's own shake, at 8 to 12 Hz. */
export function tremor(between: Between): Motion {
  const [x, y] = [0, 1].map(() => {
    const [size, hz, phase] = [between(0.03, 0.2) * MM, between(8, 12), between(0, 2 * Math.PI)];
    return (ms: number) => size * (Math.sin((Math.PI * hz * ms) / 500 + phase) - Math.sin(phase));
  });
  return (ms) => ({ x: x(ms), y: y(ms) });
}

/** Up to `mm` away, in any direction. */
export function scatter(between: Between, mm: number): Point {
  const angle = between(0, 2 * Math.PI);
  return scaled({ x: Math.cos(angle), y: Math.sin(angle) }, between(0, mm) * MM);
}
