const jobs = new Set<() => void>();

function runJobs(): void {
  const due = [...jobs];
  jobs.clear();
  for (const job of due) job();
}

/** Runs a job once before the next frame, so that drawing never stands between two notes. */
export function onNextFrame(job: () => void): void {
  if (jobs.size === 0) requestAnimationFrame(runJobs);
  jobs.add(job);
}
