import { SECTION_NAMES, syncAnswerSchema } from '@flatmate/core';
import { expect, it, vi } from 'vitest';
import { furnishFlat } from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const sectionsOf = ({ revision, ...sections }) => Object.keys(sections);

it('sends every section, as documented, without a revision or with one from the future', async () => {
  const { members } = await server.createFlat();
  await furnishFlat(members);
  const whole = await members[0].get(`/flats/${members[0].flatId}/sync`);
  expect(sectionsOf(whole)).toEqual(SECTION_NAMES);
  expect(syncAnswerSchema.parse(whole)).toEqual(whole);
  expect(await members[0].sync(whole.revision + 1)).toEqual(whole);
});

it('sends only what changed, and announces it', async () => {
  const {
    members: [ana, ben],
  } = await server.createFlat();
  const { revision } = await ben.sync();
  const { changes } = await ben.listen();
  expect(await ben.sync(revision)).toEqual({ revision });

  await ana.post('/shopping', { name: 'Milk' });
  await vi.waitFor(
    () => expect(changes).toEqual([{ revision: revision + 1 }]),
    10_000,
  );
  expect(await ben.sync(revision)).toEqual({
    revision: revision + 1,
    shopping: [expect.objectContaining({ name: 'Milk' })],
  });
});

it("stamps what depends on the date at the flat's midnight", async () => {
  const {
    members: [ana],
  } = await server.createFlat(['Ana'], { timeZone: 'Pacific/Auckland' });
  const { revision } = await ana.sync();
  await server.setTime('2027-01-04T10:59:59Z');
  expect(await ana.sync(revision)).toEqual({ revision });
  await server.setTime('2027-01-04T11:00:00Z');
  expect(sectionsOf(await ana.sync(revision))).toEqual(
    expect.arrayContaining(['members', 'chores', 'polls']),
  );
});

it('sends a section that has no stamp', async () => {
  const {
    members: [ana],
  } = await server.createFlat(['Ana']);
  await ana.post('/shopping', { name: 'Milk' });
  await server.database.driver.run({
    text: "update flats set section_revisions = (section_revisions::jsonb - 'shopping')::json where id = $1",
    parameters: [ana.flatId],
  });
  const whole = await ana.sync();
  expect(sectionsOf(whole)).toEqual(SECTION_NAMES);
  expect((await ana.sync(whole.revision - 1)).shopping).toMatchObject([
    { name: 'Milk' },
  ]);
});

it("brings the flat's midnight back after a clock that ran ahead", async () => {
  const {
    members: [ana],
  } = await server.createFlat(['Ana']);
  await server.advance(400 * 86_400_000);
  await server.setTime('2027-01-04T23:59:00Z');
  const { revision } = await ana.sync();
  await server.advance(30_000);
  expect(await ana.sync(revision)).toEqual({ revision });
  await server.advance(30_000);
  expect(sectionsOf(await ana.sync(revision))).toContain('chores');
});
