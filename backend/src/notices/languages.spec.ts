import { addCatalogue } from '@flatmate/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openInbox, startTestServer, weeklyChore } from '../testing/index.ts';

it('words one notice for each of its readers: live, in a sync and by mail, and the calendar too', async () => {
  const inbox = await openInbox();
  const server = await startTestServer({
    settings: { smtpUrl: inbox.smtpUrl },
  });
  onTestFinished(() => server.close().then(inbox.close));
  addCatalogue('de', (text) => `DE ${text}`);
  const {
    flat,
    members: [ana, ben, cleo],
  } = await server.createFlat();
  const inGerman = async (method, path, body?) =>
    (await ben.send(method, path, body, { 'accept-language': 'de' })).body;
  await ana.post('/chores', { ...weeklyChore([ben]), title: 'Oven' });
  const { id } = await ana.post('/chores', {
    title: 'Bins',
    frequency: 'needed',
  });
  await inGerman('PUT', '/me/mail', { isOn: true });
  const code = await vi.waitFor(
    () => inbox.mailsTo(ben)[0].match(/DE Your code is (\d+)/)[1],
    20_000,
  );
  await inGerman('PUT', '/me/mail', { isOn: true, code });
  const { url } = await inGerman('POST', '/me/calendar');
  const phones = [await ben.listen(), await cleo.listen()];

  await ana.post(`/chores/${id}/needed`);
  await vi.waitFor(() => {
    expect(phones.map(({ pushes }) => pushes.at(-1).title)).toEqual([
      'DE It needs doing: Bins',
      'It needs doing: Bins',
    ]);
    expect(inbox.mailsTo(ben).at(-1)).toContain(
      'Subject: DE It needs doing: Bins',
    );
  }, 20_000);
  expect(
    (await inGerman('GET', `/flats/${flat.id}/sync`)).notices[0],
  ).toMatchObject({
    kind: 'chore',
    code: 'choreNeeded',
    params: { title: 'Bins' },
    title: 'DE It needs doing: Bins',
  });
  expect(await (await fetch(url)).text()).toContain('DE Your turn: Oven');
});
