import { randomUUID } from 'node:crypto';
import { LIMITS } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { historyOf, pay, spend } from '../ledger/testing/ledger-calls.ts';
import { dumpText } from '../testing/index.ts';
import { jpegOf } from '../testing/routes/history.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const pathOf = ({ id }) => `/ledger/entries/${id}`;
const comment = (member, entry, text = 'I was away') =>
  member.post(`${pathOf(entry)}/comments`, { text });
const upload = (member, entry, body = jpegOf(), headers = {}) =>
  member.send('POST', `${pathOf(entry)}/photos`, body, headers);
const statusOf = async (member, method, path) =>
  (await member.send(method, path)).status;

async function scene(names?) {
  const { flat, members } = await server.createFlat(names);
  const [ana, ben, cleo] = members;
  return { flat, ana, ben, cleo, entry: await spend(ben ?? ana, members) };
}

describe('a comment', () => {
  it('tells the creator and earlier commenters, and nobody else', async () => {
    const { ana, ben, cleo, entry } = await scene();
    const senders = () =>
      Promise.all(
        [ana, ben, cleo].map(async (member) =>
          (await member.sync()).notices.map(({ fromId }) => fromId),
        ),
      );
    await comment(cleo, entry);
    expect(await senders()).toEqual([[], [cleo.id], []]);
    await comment(ana, entry);
    expect(await senders()).toEqual([[], [ana.id], [ana.id]]);
  });

  it('stays as typed, outlasts an edit, and only its count is synced', async () => {
    const { ben, cleo, entry } = await scene();
    const text = '<b>{name}</b>\n=1+1 \\u0041';
    const added = await comment(cleo, entry, text);
    await ben.patch(`/expenses/${entry.id}`, { amountMinor: 2000 });

    const detail = await ben.get(pathOf(entry));
    expect(detail.comments).toEqual([{ ...added, text }]);
    expect(JSON.stringify(detail.edits)).not.toContain('commentCount');
    expect(await historyOf(ben)).toMatchObject([{ commentCount: 1 }]);
    expect(JSON.stringify(await ben.sync())).not.toContain('<b>');
  });

  it('is deleted by its author or the admin, and with its author’s account', async () => {
    const { ana, ben, cleo, entry } = await scene();
    const ids = [];
    for (const text of ['One', 'Two', 'Telltale']) {
      ids.push((await comment(cleo, entry, text)).id);
    }
    expect([
      await statusOf(ben, 'DELETE', `/comments/${ids[0]}`),
      await statusOf(cleo, 'DELETE', `/comments/${ids[0]}`),
      await statusOf(ana, 'DELETE', `/comments/${ids[1]}`),
    ]).toEqual([403, 204, 204]);

    await cleo.leave();
    await cleo.delete('/me?confirm=true');
    expect(await dumpText(server.database)).not.toContain('Telltale');
    expect(await historyOf(ana)).toEqual([entry]);
  });

  it('is refused past its limits', async () => {
    const { ana, ben } = await scene();
    const payment = await pay(ben, ana, 100);
    const send = (text) =>
      ben.send('POST', `${pathOf(payment)}/comments`, { text });
    expect((await send(' \n')).body.code).toBe('emptyComment');
    expect((await send('x'.repeat(501))).body.message).toContain('500');
    for (let count = 0; count < 200; count++) {
      await comment(ben, payment, '🧾'.repeat(count === 0 ? 500 : 1));
    }
    expect(await send('More')).toMatchObject({
      status: 409,
      body: { code: 'tooManyComments', params: { most: 200 } },
    });
  });
});

describe('a photo', () => {
  it('comes back as it was sent, and a retry stores it once', async () => {
    const { ben, cleo, entry } = await scene();
    const jpeg = jpegOf(LIMITS.photoBytes);
    const key = { 'idempotency-key': randomUUID() };
    const { body: photo } = await upload(ben, entry, jpeg, key);
    await upload(ben, entry, jpeg, key);

    expect(await cleo.get(pathOf(entry))).toMatchObject({
      entry: { photoCount: 1 },
      photos: [photo],
    });
    const answer = await fetch(`${server.url}/photos/${photo.id}`, {
      headers: { authorization: `Bearer ${cleo.token}` },
    });
    expect(answer.headers.get('content-type')).toBe('image/jpeg');
    expect(jpeg.equals(Buffer.from(await answer.arrayBuffer()))).toBe(true);
    expect(JSON.stringify(await cleo.sync())).not.toContain(photo.id);
  });

  it('is refused past each limit, which is named', async () => {
    const { flat, ben, entry } = await scene();
    const refusalOf = async (body?, to = entry) => {
      const answer = await upload(ben, to, body);
      return `${answer.status} ${answer.body.message}`;
    };
    expect(await refusalOf(Buffer.from('<svg/>'))).toMatch(/^400 .*JPEG/);
    expect(await refusalOf(jpegOf(1_000_001))).toMatch(/^413 .* 1 MB/);
    for (let count = 0; count < 3; count++) await upload(ben, entry);
    expect(await refusalOf()).toMatch(/^409 .*3 photos/);

    await server.database.driver.run({
      text: 'update photos set byte_count = 66666600 where flat_id = $1',
      parameters: [flat.id],
    });
    const other = await spend(ben, [ben]);
    expect(await refusalOf(jpegOf(201), other)).toMatch(/^413 .*200 MB/);
    expect((await upload(ben, other, jpegOf(200))).status).toBe(201);
  });

  it('goes when the flat does', async () => {
    const { ana, entry } = await scene(['Ana']);
    const { body: photo } = await upload(ana, entry);
    expect(await dumpText(server.database)).toContain(photo.id);
    await ana.delete('/me?confirm=true');
    expect(await dumpText(server.database)).not.toContain(photo.id);
  });
});
