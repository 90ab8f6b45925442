import { setImmediate } from 'node:timers/promises';
import { START_TIME } from '@flatmate/backend/testing';

/** Made-up time for the server and every phone. One thing happens at a time, so a run repeats exactly. */
export class Timeline {
  time = Date.parse(START_TIME);
  events = [];

  now = () => new Date(this.time);

  schedule = (task, delayMs) => {
    const event = { task, time: this.time + delayMs };
    this.events.splice(
      this.events.findLastIndex(({ time }) => time <= event.time) + 1,
      0,
      event,
    );
    return () =>
      void (this.events = this.events.filter((other) => other !== event));
  };

  async pass(milliseconds) {
    const end = this.time + milliseconds;
    await setImmediate();
    while (this.events[0]?.time <= end) {
      const { task, time } = this.events.shift();
      this.time = time;
      await task();
      await setImmediate();
    }
    this.time = end;
  }
}
