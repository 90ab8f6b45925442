import { t } from '@flatmate/core';
import { showError } from '../feedback/toast';

const BURST_MS = 3_000;
const MOST_LINES = 4;
let lines: string[] = [];
let lastReportAt = 0;

/** A replay can bring several messages at once, and a new toast would replace the last unread. */
export function reportFromQueue(message: string): void {
  lines =
    Date.now() - lastReportAt < BURST_MS ? [...lines, message] : [message];
  lastReportAt = Date.now();
  const rest =
    lines.length > MOST_LINES
      ? [t('…and {count} more', { count: lines.length - MOST_LINES })]
      : [];
  showError([...lines.slice(0, MOST_LINES), ...rest].join('\n'));
}
