import {
  answer,
  button,
  expect,
  expectAccessible,
  field,
  formError,
  item,
  openTab,
  test,
  text,
  toast,
} from './support/index.ts';

const boughtSection = (page) => button(page, /^Bought \(/);
const banner = (page) => text(page, 'Offline – changes will sync');
const stored = async (member) => (await member.sync()).shopping;

async function flatNeeding(server, ...names) {
  const { members } = await server.createFlat(['Ana', 'Ben']);
  for (const name of names) await members[0].post('/shopping', { name });
  return members;
}

async function add(page, name) {
  await field(page, 'New item').fill(name);
  await page.keyboard.press('Enter');
}

/** Notes whether the item is ever drawn unticked from now on. */
async function watchForFlicker(page, name) {
  const seen = await page.evaluateHandle((label) => {
    const seen = { unticked: false };
    new MutationObserver(() => {
      seen.unticked ||= !!document.querySelector(
        `[aria-label="${label}"][aria-checked=false]`,
      );
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    return seen;
  }, name);
  return () => seen.evaluate(({ unticked }) => unticked);
}

for (const blockSocket of [false, true]) {
  test(`check 7: a tick reaches a second device${blockSocket ? ' with the socket blocked' : ''}`, async ({
    server,
    openDevice,
  }) => {
    const [ana, ben] = await flatNeeding(server, 'Milk', 'Eggs');
    const page = await openDevice(ana, { path: 'shopping', blockSocket });
    const other = await openDevice(ben, { path: 'shopping', blockSocket });
    const notLive = text(other, /^No live updates/);
    await expect(notLive).toBeVisible({ visible: blockSocket });

    await item(page, 'Milk').click();
    await expect(boughtSection(other)).toContainText('Milk · Bought by Ana');
    await boughtSection(other).click();
    await expect(item(other, 'Milk')).toBeChecked();
    await expect(item(other, 'Milk')).toContainText('Bought by Ana');
    await expect(item(other, 'Eggs')).not.toBeChecked();
  });
}

test('check 8: an offline tick shows the banner, syncs on reconnecting and never flickers back', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping' });
  await page.context().setOffline(true);
  await item(page, 'Milk').click();
  await expect(banner(page)).toBeVisible();
  await boughtSection(page).click();
  await expect(item(page, 'Milk')).toBeChecked();
  expect(await stored(ana)).toMatchObject([{ boughtBy: null }]);

  const flickered = await watchForFlicker(page, 'Milk');
  await page.context().setOffline(false);
  await expect.poll(() => stored(ana)).toMatchObject([{ boughtBy: ana.id }]);
  await ana.post('/shopping', { name: 'Tea' });
  await expect(item(page, 'Tea')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  expect(await flickered()).toBe(false);
});

test('eggs added and ticked with no network outlive a restart and are stored once', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping', blockSocket: true });
  // The page itself must still load, as an installed app does.
  const api = (url) => !url.pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());
  await add(page, 'Eggs');
  await item(page, 'Eggs').click();
  await expect(boughtSection(page)).toContainText('Eggs');
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(boughtSection(page)).toContainText('Eggs');

  await page.unroute(api);
  await expect
    .poll(() => stored(ana))
    .toMatchObject([{ name: 'Milk' }, { name: 'Eggs', boughtBy: ana.id }]);
});

test('on a weak signal the list stays and ticks queue', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server, 'Milk', 'Eggs', 'Tea');
  const page = await openDevice(ana, { path: 'shopping' });
  await expect(item(page, 'Milk')).toBeVisible();
  let hasSignal = false;
  await page.route(/\/(sync|bought)/, (route) => hasSignal && route.continue());
  await item(page, 'Milk').click();
  await expect(banner(page)).toBeVisible({ timeout: 40_000 });
  await item(page, 'Eggs').click();
  await expect(boughtSection(page)).toContainText('Bought (2)');
  await expect(item(page, 'Tea')).toBeVisible();

  hasSignal = true;
  await expect
    .poll(() => stored(ana), { timeout: 40_000 })
    .toMatchObject([
      { boughtBy: ana.id },
      { boughtBy: ana.id },
      { boughtBy: null },
    ]);
});

test('an offline tick that loses is told who was first', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping' });
  await page.context().setOffline(true);
  await item(page, 'Milk').click();
  await ben.post(`/shopping/${(await stored(ben))[0].id}/bought`);
  await page.context().setOffline(false);
  await expect(toast(page)).toContainText('Ben had already bought “Milk”');
  await boughtSection(page).click();
  await item(page, 'Milk').click();
  await expect(toast(page)).toHaveText('Only Ben can untick “Milk”');
  await expect(item(page, 'Milk')).toContainText('Bought by Ben');
});

test('adding, unticking, deleting and clearing', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server);
  const page = await openDevice(ana, { path: 'shopping' });
  await expectAccessible(page, 'shopping-empty');
  await add(page, 'x'.repeat(121));
  await expect(formError(page)).toHaveText(
    'Item can be at most 120 characters',
  );
  await field(page, 'Quantity').fill('2 litres');
  await add(page, 'Oat milk');
  await page.keyboard.type('Eggs\nTea\nWashing-up liquid\nBin bags\n');
  await expect(item(page, 'Oat milk')).toContainText('2 litres');

  await item(page, 'Tea').click();
  await toast(page).getByRole('button', { name: 'Undo' }).click();
  await item(page, 'Eggs').click();
  await item(page, 'Bin bags').click();
  await boughtSection(page).click();
  await expectAccessible(page, 'shopping');
  await item(page, 'Eggs').click();
  await button(page, 'More for Washing-up liquid').click();
  await answer(page, 'Delete');
  await answer(page, 'Delete');
  await button(page, 'Clear bought items').click();
  await answer(page, 'Clear');
  await expect(boughtSection(page)).toBeHidden();
  await expect
    .poll(() => stored(ana))
    .toMatchObject([
      { name: 'Oat milk', quantity: '2 litres' },
      { name: 'Eggs', quantity: null, boughtBy: null },
      { name: 'Tea', boughtBy: null },
    ]);
  await openTab(page, 'Profile');
  await expect(page.getByTestId('xp')).toHaveText('2 XP');
});

test('swiping an item asks to delete it, and does not tick it', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping' });
  const { y } = await item(page, 'Milk').boundingBox();
  await page.mouse.move(280, y + 30);
  await page.mouse.down();
  await page.mouse.move(120, y + 30, { steps: 10 });
  await page.mouse.up();
  await answer(page, 'Cancel');
  await expect(item(page, 'Milk')).not.toBeChecked();
  await expect(async () => {
    await item(page, 'Milk').click();
    expect(await toast(page).textContent({ timeout: 2_000 })).toContain(
      '“Milk” bought',
    );
  }).toPass();
});

test('an item becomes an expense', async ({ server, openDevice }) => {
  const [ana] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping' });
  await button(page, 'More for Milk').click();
  await answer(page, 'Turn into an expense');
  await expect(field(page, 'Description')).toHaveValue('Milk');
  await field(page, 'Amount').fill('1.20');
  await button(page, /^Save/).click();
  await boughtSection(page).click();
  await expect(item(page, 'Milk')).toContainText(
    'Bought by Ana · Added to expenses',
  );
});

test('the add button leaves the keyboard with the field', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server);
  const page = await openDevice(ana, { path: 'shopping', hasTouch: true });
  const name = field(page, 'New item');
  await name.fill('Lemons');
  await name.evaluate((input) =>
    input.addEventListener('blur', () =>
      input.setAttribute('data-blurred', ''),
    ),
  );
  await button(page, 'Add item').tap();
  await expect(item(page, 'Lemons')).toBeVisible();
  await expect(name).toBeFocused();
  await expect(name).not.toHaveAttribute('data-blurred');
});

test('pasting, repeating and picking an earlier item', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await flatNeeding(server, 'Oat milk', 'Mince');
  const [oatMilk] = await stored(ana);
  await ben.post(`/shopping/${oatMilk.id}/bought`);
  await ben.post('/shopping/clear', { itemIds: [oatMilk.id] });
  const page = await openDevice(ana, { path: 'shopping' });

  await add(page, 'MINCE');
  await expect(toast(page)).toContainText('“MINCE” is already on the list');
  await page.evaluate(() =>
    navigator.clipboard.writeText('- Eggs\n- mince\n\n- Tea\n'),
  );
  await page.keyboard.press('ControlOrMeta+V');
  await expect(toast(page)).toContainText(
    '2 items added · “mince” is already on the list',
  );

  await field(page, 'New item').fill('mi');
  const suggestions = page
    .getByRole('group', { name: 'Bought before' })
    .getByRole('button');
  await expect(suggestions).toHaveCount(1);
  await expectAccessible(page, 'shopping-suggestions');
  await suggestions.click();
  await expect(field(page, 'New item')).toHaveValue('');
  await expect
    .poll(async () => (await stored(ana)).map(({ name }) => name))
    .toEqual(['Mince', 'Eggs', 'Tea', 'Oat milk']);

  await add(page, '• Rice');
  await expect(item(page, 'Rice')).toBeVisible();
  const essay = 'Those crisps, '.repeat(9).trim();
  await field(page, 'New item').fill(`Jam\n${essay}\nSalt`);
  await expect(formError(page)).toHaveText(
    '“Those crisps, Those …” was not added. Item can be at most 120 characters',
  );
  await expect(field(page, 'New item')).toHaveValue(essay);
  await button(page, 'More for Salt').click();
  await answer(page, 'Edit');
  await field(page, 'Item').fill('jam');
  await answer(page, 'Save');
  await expect(formError(page)).toHaveText('“jam” is already on the list');
});

test('an edit keeps what a flatmate changed meanwhile', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping' });
  await button(page, 'More for Milk').click();
  await answer(page, 'Edit');
  await page
    .getByRole('dialog')
    .getByLabel('Item', { exact: true })
    .fill('Oat milk');
  await ben.patch(`/shopping/${(await stored(ben))[0].id}`, {
    quantity: '2 l',
  });
  await expectAccessible(page, 'shopping-edit');
  await answer(page, 'Save');
  await expect(item(page, 'Oat milk')).toContainText('2 l');
  await expect
    .poll(() => stored(ana))
    .toMatchObject([{ name: 'Oat milk', quantity: '2 l' }]);
});

test('“Log this shop” makes one expense of my ticks, paid by me', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await flatNeeding(server, 'Wine', 'Milk', 'Eggs', 'Tea');
  await ana.post(`/shopping/${(await stored(ana))[0].id}/bought`);
  const page = await openDevice(ben, { path: 'shopping' });
  await item(page, 'Milk').click();
  await item(page, 'Eggs').click();
  await expect(button(page, 'Log this shop (2)')).toBeVisible();
  await expectAccessible(page, 'shopping-log');
  await button(page, 'Log this shop (2)').click();
  await expect(field(page, 'Description')).toHaveValue('Milk, Eggs');
  await field(page, 'Amount').fill('4.20');
  await button(page, /^Save/).click();
  await expect(item(page, 'Tea')).toBeVisible();
  await expect(button(page, /^Log this shop/)).toBeHidden();
  const { ledger, shopping } = await ana.sync();
  expect(ledger.entries).toMatchObject([{ payerId: ben.id, amountMinor: 420 }]);
  const { id } = ledger.entries[0];
  expect(shopping.map(({ expenseId }) => expenseId)).toEqual([
    null,
    id,
    id,
    null,
  ]);
});

test('two shops can each be logged after a flatmate has cleared them', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await flatNeeding(server, 'Milk', 'Eggs', 'Tea', 'Rice');
  const itemIds = (await stored(ana)).map(({ id }) => id);
  for (const id of itemIds.slice(0, 2)) {
    await ben.post(`/shopping/${id}/bought`);
  }
  await server.advance(24 * 3_600_000);
  await ben.post(`/shopping/${itemIds[2]}/bought`);
  await ana.post('/shopping/clear', { itemIds });

  const page = await openDevice(ben, { path: 'shopping' });
  await button(page, '1 earlier shop').click();
  await expectAccessible(page, 'shopping-earlier');
  await button(page, /^Milk, Eggs ?Yesterday at/).click();
  await field(page, 'Amount').fill('4.20');
  await button(page, /^Save/).click();
  await expect(button(page, 'Log this shop (1)')).toBeVisible();
  await expect(button(page, '1 earlier shop')).toBeHidden();
  expect((await ana.sync()).ledger.entries).toMatchObject([
    { description: 'Milk, Eggs', payerId: ben.id },
  ]);
});

test('an item that a flatmate bought is paid by them', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = await flatNeeding(server, 'Milk');
  await ana.post(`/shopping/${(await stored(ana))[0].id}/bought`);
  const page = await openDevice(ben, { path: 'shopping' });
  await boughtSection(page).click();
  await button(page, 'More for Milk').click();
  await answer(page, 'Turn into an expense');
  await field(page, 'Amount').fill('1.20');
  await button(page, /^Save/).click();
  await expect
    .poll(async () => (await ana.sync()).ledger.entries)
    .toMatchObject([{ payerId: ana.id }]);
});

test('a tick is marked while the server answers 5xx', async ({
  server,
  openDevice,
}) => {
  const [ana] = await flatNeeding(server, 'Milk');
  const page = await openDevice(ana, { path: 'shopping' });
  await page.route(/\/bought$/, (route) =>
    route.fulfill({ status: 503, json: { message: 'The disk is full' } }),
  );
  await item(page, 'Milk').click();
  await boughtSection(page).click();
  await expect(
    text(page, 'Server trouble – 1 change not sent yet'),
  ).toBeVisible();
  await expect(item(page, 'Milk')).toContainText('Not sent yet');
  await expectAccessible(page, 'shopping-unsent');
  await page.unrouteAll();
  await expect(text(page, /not sent yet/i)).toHaveCount(0, { timeout: 70_000 });
  expect(await stored(ana)).toMatchObject([{ boughtBy: ana.id }]);
});
