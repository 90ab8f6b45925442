import { liveInFlat } from '../../scripts/demo/lived-in-flat.ts';

/** The demo's members, after its ten weeks. */
export async function liveInDemoFlat(server) {
  const now = server.now();
  const members = await liveInFlat({
    url: server.url,
    timeZone: 'Europe/London',
    today: now.toISOString().slice(0, 10),
    travelTo: server.setTime,
  });
  await server.setTime(now);
  return members;
}
