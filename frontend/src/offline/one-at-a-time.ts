/**
 * Never runs `task` twice at once. A call resolves after a run that began after it,
 * and all calls made during one run share the next. `task` must not reject.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    next ??= running.then(() => {
      next = null;
      running = task();
      return running;
    });
    return next;
  };
}
