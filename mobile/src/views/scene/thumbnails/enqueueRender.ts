let lastRender: Promise<unknown> = Promise.resolve();

/** Runs one render a frame, so that a list of thumbnails does not block a touch. An aborted one is skipped. */
export function enqueueRender<Result>(
  signal: AbortSignal,
  render: () => Promise<Result>,
): Promise<Result> {
  const result = lastRender.then(async () => {
    if (signal.aborted) throw new Error('The render was aborted before it started');
    await new Promise((resolve) => requestAnimationFrame(resolve));
    return render();
  });
  lastRender = result.catch(() => undefined);
  return result;
}
