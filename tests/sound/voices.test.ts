import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { promisify } from "node:util";
import { range } from "es-toolkit";
import { AudioContext } from "react-native-audio-api";
import { addon } from "../support/phone-engine/addon";
import { perform } from "../support/phone-engine/perform";
import { crowd, LEVEL, SILENT, SINE, sines as samples } from "../support/phone-engine/sines";
import { between, clickDb, decibels, peak } from "../support/signal";

// Taken now, in real time: while rendering, timers follow the audio clock.
const sleep = promisify(setTimeout);

/** Moments in a note's attack, sustain and natural end, at many phases of the wave. */
const MOMENTS = [0.003, 0.011, 0.1, 0.1027, 0.1053, 0.108, 1.5, 3.8];

for (const sampleRate of [44100, 48000]) {
  const setup = (seconds) => ({ seconds, sampleRate, samples, midis: [SINE, SILENT] });

  for (const released of [false, true]) {
    test(`a voice stolen ${released ? "in mid-release" : "while held"} is below -60 dB within 10 ms at ${sampleRate} Hz`, async (t) => {
      let stolenAt;
      const { left } = await perform(setup(0.5), (engine, at) => {
        engine.noteOn(0, SINE);
        if (released) at(0.19, () => engine.noteOff(0));
        at(0.2, () => {
          stolenAt = engine.now();
          crowd(engine);
        });
      });
      assert.ok(peak(between(left, sampleRate, stolenAt - 0.005, stolenAt)) > LEVEL / 2);
      const after = decibels(peak(between(left, sampleRate, stolenAt + 0.01, 0.5)) / LEVEL);
      t.diagnostic(`${after.toFixed(1)} dB`);
      assert.ok(after < -60, `${after} dB`);
    });
  }

  test(`the sixteenth voice steals nothing at ${sampleRate} Hz`, async () => {
    const { left } = await perform(setup(0.3), (engine, at) => {
      engine.noteOn(0, SINE);
      at(0.1, () => crowd(engine, 15));
    });
    // It is only turned down, to make room for five more strings.
    assert.ok(peak(between(left, sampleRate, 0.2, 0.3)) > 0.4 * LEVEL);
  });

  for (const [name, act] of Object.entries({
    "re-pluck": (engine) => engine.noteOn(0, SINE),
    mute: (engine) => engine.player.mute(0),
    "chord over it": (engine) => crowd(engine, 5),
    release: (engine) => engine.noteOff(0),
    "release of all": (engine) => engine.releaseAll(),
    steal: crowd,
  })) {
    test(`a ${name} makes no click at ${sampleRate} Hz`, async (t) => {
      let worst = -Infinity;
      for (const moment of MOMENTS) {
        for (const released of [false, true]) {
          const { left } = await perform(setup(moment + 0.45), (engine, at) => {
            engine.noteOn(0, SINE);
            if (released) at(Math.max(0, moment - 0.02), () => engine.noteOff(0));
            at(moment, () => act(engine));
          });
          const click = clickDb(left, sampleRate, LEVEL);
          assert.ok(peak(left) > LEVEL / 2);
          assert.ok(click <= -40, `${click} dB at ${moment} s`);
          worst = Math.max(worst, click);
        }
      }
      t.diagnostic(`worst: ${worst.toFixed(1)} dB`);
    });
  }
}

const short = { seconds: 0.6, samples, midis: [SINE] };

test("a note starts in the very next block", async () => {
  let touchedAt;
  const { left } = await perform(short, (engine, at) =>
    at(0.1, () => {
      touchedAt = engine.now();
      engine.noteOn(0, SINE);
    }),
  );
  const delay = left.findIndex((sample) => Math.abs(sample) > LEVEL / 10) / 48000 - touchedAt;
  assert.ok(delay >= 0 && delay < 0.0005, `${delay} s`);
});

test("a replaced note has faded by 25 dB after 30 ms", async () => {
  const { left } = await perform({ ...short, midis: [SINE, SILENT] }, (engine, at) => {
    engine.noteOn(0, SINE);
    at(0.2, () => engine.noteOn(0, SILENT));
  });
  assert.ok(peak(between(left, 48000, 0.19, 0.2)) > 0.99 * LEVEL);
  assert.ok(decibels(peak(between(left, 48000, 0.23, 0.6)) / LEVEL) < -25);
});

test("a tap whose down and up arrive together still sounds", async () => {
  const { left } = await perform(short, (engine) => {
    engine.noteOn(0, SINE);
    engine.noteOff(0);
  });
  assert.ok(peak(left) > LEVEL / 2);
  assert.equal(peak(between(left, 48000, 0.31, 0.6)), 0);
});

test("a queued note that is cancelled never sounds", async () => {
  const { left } = await perform(short, (engine, at) => {
    engine.noteOn(0, SINE, { at: 0.25 });
    at(0.1, () => engine.releaseAll());
    at(0.2, () => engine.noteOn(1, SINE, { at: 0.5 }));
  });
  assert.equal(peak(between(left, 48000, 0, 0.5)), 0);
  assert.ok(peak(left) > 0.99 * LEVEL);
});

test("after the driver stops, 300 notes hang nothing, and the last one sounds", async () => {
  const { left } = await perform(short, (engine, at) => {
    engine.noteOn(0, SINE);
    at(0.1, async () => {
      addon.stopDriver();
      range(300).forEach(() => engine.noteOn(1, SINE, { strength: 0.5 }));
      await engine.start();
    });
  });
  assert.ok(Math.abs(peak(between(left, 48000, 0.2, 0.6)) - LEVEL / 2) < 0.001);
});

test("a driver that fails to start is reported, and a retry sounds", async () => {
  const results = [];
  const { left } = await perform(short, async (engine) => {
    engine.stop();
    engine.onError((error) => results.push(error !== null));
    addon.failStarts(1);
    await engine.start();
    await engine.start();
    engine.noteOn(0, SINE);
  });
  assert.deepEqual(results, [true, false]);
  assert.ok(peak(left) > 0.99 * LEVEL);
});

test("contexts closed under ringing notes leave no threads behind", async () => {
  const threads = [];
  for (const _ of range(30)) {
    const { left } = await perform({ ...short, seconds: 0.05 }, (engine) => {
      engine.noteOn(0, SINE);
      engine.player.anticipate(1, SINE);
    });
    assert.ok(peak(left) > 0.99 * LEVEL);
    threads.push(readdirSync("/proc/self/task").length);
  }
  assert.ok(threads[29] - threads[4] < 20, `threads: ${threads}`);
});

test("2,000 notes leave nodes and memory flat", async (t) => {
  const sources = [];
  const { createBufferSource } = AudioContext.prototype;
  t.after(() => delete AudioContext.prototype.createBufferSource);
  AudioContext.prototype.createBufferSource = function () {
    const source = createBufferSource.call(this);
    sources.push(new WeakRef(source));
    return source;
  };

  const readings = [];
  async function read() {
    for (let pass = 0; pass < 3; pass++) {
      await sleep(20);
      gc();
    }
    readings.push({
      nodes: sources.filter((source) => source.deref()).length,
      mb: process.memoryUsage.rss() / 1e6,
    });
  }
  const NOTE_SECONDS = 0.02;
  // The process is still growing to its working size meanwhile.
  const WARM_UP_NOTES = 1000;
  const NOTES = WARM_UP_NOTES + 2000;
  const setup = { seconds: NOTES * NOTE_SECONDS + 0.1, sound: "electric" };
  const { left } = await perform(setup, (engine, at) => {
    at(0, read);
    for (const i of range(NOTES)) {
      at(i * NOTE_SECONDS, async () => {
        engine.noteOn(i % 6, 40 + (i % 37));
        // Most sources that are made ready are played, and the others thrown away.
        engine.player.anticipate((i + 1) % 6, i % 5 === 1 ? 90 : 40 + ((i + 1) % 37));
        if (i % 5 === 0) engine.player.retune(i % 6, 50 + (i % 37));
        if (i % 7 === 0) engine.noteOff(i % 6);
        // The library frees nodes and reports their end on threads of its own, in real time.
        await sleep(1);
        if (i + 1 >= WARM_UP_NOTES && i % 500 === 499) await read();
      });
    }
  });
  t.diagnostic(JSON.stringify(readings));
  assert.ok(sources.length > 1.1 * NOTES);
  assert.ok(peak(between(left, 48000, NOTES * NOTE_SECONDS, Infinity)) > 0.1);
  const [cold, ...warm] = readings;
  // Samples that are freed only by garbage collection level off too, but some 900 MB higher.
  assert.ok(warm[0].mb - cold.mb < 200, `${warm[0].mb - cold.mb} MB more while warming up`);
  for (const { nodes, mb } of warm) {
    assert.ok(nodes <= 24, `${nodes} sources are alive`);
    // A kept note would cost 1.3 MB, and there are 2,000 after the warm-up.
    assert.ok(mb - warm[0].mb < 20, `${mb - warm[0].mb} MB more`);
  }
});
