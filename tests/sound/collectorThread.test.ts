// Tests the lock that our patch gives the audio library's RuntimeLifecycleMonitor.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import path from "node:path";
import { test } from "node:test";

const PROGRAM = path.join(__dirname, "../../build/phone-engine/monitor_threads");
const DEADLOCK_MS = 60_000;
/**
 * Where the kernel spreads addresses widely, GCC's ThreadSanitizer gives up before `main` on most
 * launches, and containers forbid `setarch -R`. A run that reached `main` is never repeated.
 */
const LAUNCHES = 500;

function runUnderThreadSanitizer(name) {
  let run;
  for (let launch = 0; launch < LAUNCHES && !run?.stdout.startsWith("started"); launch++) {
    run = spawnSync(PROGRAM, [name], {
      encoding: "utf8",
      env: { ...process.env, TSAN_OPTIONS: "halt_on_error=1" },
      timeout: DEADLOCK_MS,
    });
    assert.ifError(run.error);
  }
  assert.equal(run.signal ?? run.status, 0, run.stderr);
  return run.stdout;
}

test("one thread can make nodes while another collects them", () => {
  assert.match(runUnderThreadSanitizer("collect-while-adding"), /: 6000 kept, 0 collected/);
});

test("a call into the runtime can wait for the collector", () => {
  assert.match(runUnderThreadSanitizer("collect-inside-calls"), /: 1 kept, 0 collected/);
});
