import { addChore, nextTurns, openChore } from './support/chores.ts';
import {
  answer,
  button,
  expect,
  expectAccessible,
  radio,
  test,
  text,
} from './support/index.ts';

const FLATS = {
  usual: ['Ana', 'Ben', 'Cleo', 'Dev'],
  crowded: [...'ABCDEFGHIJKL'].map((initial) =>
    `${initial}lexandria Wolfeschlegelsteinhausenberger`.slice(0, 40),
  ),
};

for (const [size, names] of Object.entries(FLATS)) {
  test(`the chore screens are accessible in a ${size} flat`, async ({
    server,
    openDevice,
  }) => {
    test.slow();
    const { members } = await server.createFlat(names);
    const [me, second, third] = members;
    const page = await openDevice(me, { path: 'chores' });
    const check = (name) => expectAccessible(page, `chores-${size}-${name}`);
    await check('empty');

    const dishes = await addChore(members, {
      title: 'Dishes',
      frequency: 'daily',
      dueDay: '2027-01-01',
      xpValue: 5,
    });
    await second.post(`/chores/${dishes.id}/complete`, {
      completedAt: '2027-01-02T18:00:00Z',
    });
    await third.post(`/chores/${dishes.id}/complete`, {
      completedAt: '2027-01-03T18:00:00Z',
    });
    const bins = await addChore([second, me, third], {
      title: 'Take out the bins',
      dueDay: '2026-12-26',
      notes: 'Blue bags are for paper.\nThe key to the yard hangs by the door.',
      checklist: ['Kitchen bin', 'Bathroom bin', 'Glass to the bottle bank'],
    });
    await me.post(`/chores/${bins.id}/complete`, {
      cover: true,
      completedAt: '2026-12-27T18:00:00Z',
    });
    await me.post(`/chores/${bins.id}/check`, { step: 0, checked: true });
    await addChore(members, {
      title: 'Empty the dishwasher',
      frequency: 'needed',
    });
    await addChore(members, {
      title: 'Clean the bathroom',
      dueDay: '2027-01-09',
      xpValue: 20,
    });
    await addChore(members, {
      title: 'Clean the kitchen',
      dueDay: '2027-01-09',
      xpValue: 15,
    });
    await addChore(members, {
      title: 'Descale the kettle',
      frequency: 'monthly',
      dueDay: '2027-01-20',
      rotation: [],
    });
    await second.post('/absences', { from: '2027-01-11', to: '2027-01-15' });
    await expect(text(page, 'Clean the kitchen')).toBeVisible();
    await check('mine');
    await radio(page, 'All').click();
    await check('all');

    await openChore(page, 'Take out the bins');
    await check('owed');
    await button(page, 'Remind').click();
    await check('remind');
    await answer(page, 'Close');
    await button(page, 'Mark done').click();
    await check('cover');
    await answer(page, 'Close');
    await page.goBack();

    await openChore(page, 'Dishes');
    await check('detail');
    await button(page, 'Swap').click();
    await check('swap');
    await answer(page, 'Close');
    await page.goBack();
    await radio(page, 'Done').click();
    await expect(text(page, /covering for .* 1 day late/)).toBeVisible();
    await check('done');
    await button(page, 'Add chore').click();
    await check('editor');
    await button(page, 'More').click();
    await button(page, 'Notes or check-list').click();
    await nextTurns(page).last().scrollIntoViewIfNeeded();
    await check('editor-more');
  });
}
