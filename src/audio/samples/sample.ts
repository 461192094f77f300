import type { AudioBuffer } from "react-native-audio-api";
import { frequencyHz } from "@/lib/theory/pitch";

/** Long enough to even out the lowest note's period. */
const LEVEL_SECONDS = 0.03;
const POINTS_PER_CYCLE = 32;
/** After the knock of the pluck, and long enough to tell the lowest fundamental from its octave. */
const PHASE_WINDOW = { from: 0.2, seconds: 0.12, points: 600 };

/** One decoded sample, and what can be read from its waveform. Positions are seconds into it. */
export class Sample {
  readonly hz: number;
  private startingPhase?: number;

  constructor(
    readonly buffer: AudioBuffer,
    readonly root: number,
  ) {
    this.hz = frequencyHz(root);
  }

  rmsAt(position: number): number {
    const frames = this.read(position, Math.ceil(LEVEL_SECONDS * this.hz) / this.hz);
    let power = 0;
    for (let frame = 0; frame < frames.length; frame++) power += frames[frame] * frames[frame];
    return Math.sqrt(power / frames.length);
  }

  /** The fundamental's phase in radians. It is one steady sine, so one reading holds throughout. */
  phaseAt(position: number): number {
    this.startingPhase ??= this.readStartingPhase();
    return this.startingPhase + 2 * Math.PI * this.hz * position;
  }

  /** One period of the wave, at a length that is the same for every sample. */
  cycleAt(position: number): Float32Array {
    return this.thinOut(position, 1 / this.hz, POINTS_PER_CYCLE);
  }

  /** Where within a period, and which way up, this wave is most like another's cycle. */
  fit(cycle: Float32Array, near: number): { position: number; polarity: number } {
    const own = this.cycleAt(near);
    let best = { lag: 0, likeness: 0 };
    for (let lag = 0; lag < POINTS_PER_CYCLE; lag++) {
      let likeness = 0;
      for (let point = 0; point < POINTS_PER_CYCLE; point++) {
        likeness += cycle[point] * own[(point + lag) % POINTS_PER_CYCLE];
      }
      if (Math.abs(likeness) > Math.abs(best.likeness)) best = { lag, likeness };
    }
    return {
      position: near + best.lag / POINTS_PER_CYCLE / this.hz,
      polarity: best.likeness < 0 ? -1 : 1,
    };
  }

  private readStartingPhase(): number {
    const { from, seconds, points } = PHASE_WINDOW;
    let [inPhase, inQuadrature] = [0, 0];
    this.thinOut(from, seconds, points).forEach((value, point) => {
      const windowed = value * Math.sin((Math.PI * point) / points) ** 2;
      const angle = 2 * Math.PI * this.hz * (from + (seconds * point) / points);
      inPhase += windowed * Math.sin(angle);
      inQuadrature += windowed * Math.cos(angle);
    });
    return Math.atan2(inQuadrature, inPhase);
  }

  private thinOut(position: number, seconds: number, points: number): Float32Array {
    const frames = this.read(position, seconds);
    const step = (seconds * this.buffer.sampleRate) / points;
    return new Float32Array(points).map((_, point) => frames[Math.floor(point * step)]);
  }

  private read(position: number, seconds: number): Float32Array {
    const { buffer } = this;
    const frames = new Float32Array(Math.ceil(seconds * buffer.sampleRate));
    const first = Math.round(position * buffer.sampleRate);
    buffer.copyFromChannel(frames, 0, Math.min(first, buffer.length - frames.length));
    return frames;
  }
}
