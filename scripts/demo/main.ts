import { PASSWORD, startTestServer } from '../../backend/src/testing/index.ts';
import { dayAt } from '../../core/src/index.ts';
import { DEMO_NAMES, demoEmailOf, liveInFlat } from './lived-in-flat.ts';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
let pastInstant: Date | null = null;

console.log('Living through ten weeks in a throwaway database…');
const server = await startTestServer({
  clock: { now: () => pastInstant ?? new Date() },
  settings: { port: Number(process.env['PORT'] ?? 3000) },
});

async function travelTo(instant: Date | null): Promise<void> {
  pastInstant = instant;
  await server.runDueWork();
}

await liveInFlat({
  url: server.url,
  timeZone,
  today: dayAt(new Date(), timeZone),
  travelTo,
});
await travelTo(null);

console.log(`
The demo flat is at ${server.url}/app/
Sign in as ${DEMO_NAMES.map(demoEmailOf).join(', ')}
The password is "${PASSWORD}". Nothing is kept once you stop this.`);

await new Promise((resolve) =>
  process.on('SIGINT', resolve).on('SIGTERM', resolve),
);
await server.close();
