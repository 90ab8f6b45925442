/** Runs `task` after a delay, and returns what cancels it. */
export type Schedule = (task: () => void, delayMs: number) => () => void;

export const scheduleInRealTime: Schedule = (task, delayMs) => {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
};
