/** Makes a job run once before the next frame, so that drawing never stands between two notes. */
export function onNextFrame(job: () => void): () => void {
  let isDue = false;
  return () => {
    if (isDue) return;
    isDue = true;
    requestAnimationFrame(() => {
      isDue = false;
      job();
    });
  };
}
