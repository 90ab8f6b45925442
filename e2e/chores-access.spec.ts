import { addChore, openChore } from './support/chores.ts';
import {
  answer,
  button,
  expect,
  expectAccessible,
  heading,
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

    const settled = members.slice(0, -1);
    const dishes = await addChore(settled, {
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
    await addChore(settled, {
      title: 'Take out the bins',
      dueDay: '2027-01-02',
    });
    await addChore(settled, {
      title: 'Clean the bathroom',
      dueDay: '2027-01-09',
      xpValue: 20,
    });
    await addChore(settled, {
      title: 'Clean the kitchen',
      dueDay: '2027-01-09',
      xpValue: 15,
    });
    await addChore(settled, {
      title: 'Descale the kettle',
      frequency: 'monthly',
      dueDay: '2027-01-20',
      rotation: [],
    });
    await second.put('/me/away', { from: '2027-01-11', to: '2027-01-15' });
    await expect(text(page, 'Clean the kitchen')).toBeVisible();
    await check('mine');
    await button(page, 'Add to rotations').click();
    await check('joiner');
    await page.goBack();
    await button(page, 'No thanks').click();
    await radio(page, 'All').click();
    await check('all');
    await button(page, 'Away').click();
    await check('away');
    await answer(page, 'Close');

    await button(page, 'Rota').click();
    await expect(heading(page, 'This week')).toBeVisible();
    await check('rota');
    await button(page, 'Even out').click();
    await check('even-out');
    await page.goBack();
    await page.goBack();
    await button(page, 'Fairness').click();
    await expect(heading(page, 'Done against assigned')).toBeVisible();
    await check('fairness');
    await page.goBack();

    await openChore(page, 'Dishes');
    await check('detail');
    await button(page, 'Swap').click();
    await check('swap');
    await answer(page, 'Close');
    await page.goBack();
    await radio(page, 'Done').click();
    await expect(text(page, /1 day late/)).toBeVisible();
    await check('done');
    await button(page, 'Add chore').click();
    await check('editor');
    await button(page, 'More').click();
    await text(page, 'The next five turns').scrollIntoViewIfNeeded();
    await check('editor-more');
  });
}
