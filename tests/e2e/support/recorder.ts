/** Runs in the page. Records what reaches the speakers, and when each note starts and stops. */
export function installRecorder() {
  const processor = `registerProcessor("tap", class extends AudioWorkletProcessor {
    process([input]) {
      this.port.postMessage({ frame: currentFrame, data: input[0]?.slice() ?? new Float32Array(128) });
      return true;
    }
  })`;
  const { connect } = AudioNode.prototype;
  const { start, stop } = AudioBufferSourceNode.prototype;
  const recorder = (window.recorder = { notes: [], blocks: [], ready: false, failedResumes: 0 });

  window.AudioContext = class extends AudioContext {
    constructor(...args) {
      super(...args);
      const bus = new GainNode(this);
      Object.assign(recorder, { context: this, bus, blocks: [], ready: false });
      const url = URL.createObjectURL(new Blob([processor], { type: "text/javascript" }));
      this.audioWorklet.addModule(url).then(
        () => {
          if (this.state === "closed") return;
          const tap = new AudioWorkletNode(this, "tap", {
            channelCount: 1,
            channelCountMode: "explicit",
          });
          tap.port.onmessage = ({ data }) => recorder.blocks.push(data);
          connect.call(bus, tap);
          connect.call(tap, this.destination);
          recorder.ready = true;
        },
        () => {},
      );
    }
    /** A test can hold the clock, so that how busy the machine is decides nothing. */
    get currentTime() {
      // It creeps, or the app would take the output for stopped.
      return recorder.heldTime === undefined ? super.currentTime : (recorder.heldTime += 1e-12);
    }
    resume() {
      if (window.resumesHang) return new Promise(() => {});
      if (recorder.failedResumes++ < (window.resumesToFail ?? 0))
        return Promise.reject(new Error("no output"));
      return super.resume();
    }
  };
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target === recorder.context.destination) connect.call(this, recorder.bus);
    return connect.call(this, target, ...rest);
  };
  AudioBufferSourceNode.prototype.start = function (when, ...rest) {
    recorder.notes.push((this.note = { start: when, stop: Infinity }));
    start.call(this, when, ...rest);
  };
  AudioBufferSourceNode.prototype.stop = function (when = 0) {
    this.note.stop = when;
    stop.call(this, when);
  };
}

export const startedNotes = (page) => page.evaluate(() => window.recorder.notes);

/** What was played from one time on the audio clock to another; waits until that has passed. */
export async function recorded(page, from, to) {
  await page.waitForFunction(
    (time) => window.recorder.blocks.at(-1)?.frame > time * window.recorder.context.sampleRate,
    to,
  );
  const { samples, sampleRate } = await page.evaluate(
    (times) => {
      const { blocks, context } = window.recorder;
      const [first, last] = times.map((time) => Math.round(time * context.sampleRate));
      const all = new Float32Array(last - first + 256);
      for (const { frame, data } of blocks) {
        if (frame > first - 128 && frame < last) all.set(data, frame - first + 128);
      }
      return { samples: all.slice(128, -128), sampleRate: context.sampleRate };
    },
    [from, to],
  );
  return { samples: Float32Array.from(samples), sampleRate };
}
