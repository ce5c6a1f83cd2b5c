/**
 * Runs `callback` once the next frame is painted, and returns a function that cancels it. Drawing
 * tiles blocks the page, where a phone's map draws them on its own thread.
 */
export const runAfterPaint = (callback: () => void): (() => void) => {
  let timer: number | undefined;
  const frame = requestAnimationFrame(() => (timer = window.setTimeout(callback)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
};
