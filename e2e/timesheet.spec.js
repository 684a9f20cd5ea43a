import { readFile } from 'node:fs/promises';

import { expect, openTab, pressButton, startTapCounter, test } from './support';
import { openCafe } from './support/cafeMonth';

async function readExpectedCsv(fileName) {
  const text = await readFile(`e2e/testdata/${fileName}`, 'utf8');
  return `\uFEFF${text.trimEnd().replace(/\r?\n/g, '\r\n')}`;
}

async function shareCsv(page, formatName) {
  await pressButton(page, 'Share timesheet');
  await page.getByRole('button', { name: formatName }).click();
  const item = await page.waitForFunction(() => window.evenrotaStandIns.sharing.sharedItems.pop());
  return (await item.jsonValue()).content;
}

async function openPreviousMonth(page) {
  await openTab(page, 'Team');
  await pressButton(page, /Timesheet/);
  await pressButton(page, 'Previous month');
}

test('a cafe’s month is shared by person within 5 taps', async ({ openApp }) => {
  const { page } = await openCafe(openApp);
  const getTapCount = await startTapCounter(page);

  await openPreviousMonth(page);
  const csv = await shareCsv(page, 'CSV by person');

  expect(csv).toBe(await readExpectedCsv('cafeMonthPeople.csv'));
  expect(await getTapCount()).toBeLessThanOrEqual(5);
});

test('a cafe’s month is shared by shift', async ({ openApp }) => {
  const { page } = await openCafe(openApp);
  await openPreviousMonth(page);

  const csv = await shareCsv(page, 'CSV by shift');

  expect(csv).toBe(await readExpectedCsv('cafeMonthShifts.csv'));
});

test('a cafe’s month shows its hours and cost', async ({ openApp }) => {
  const { page } = await openCafe(openApp);

  await openPreviousMonth(page);

  await expect(page.getByLabel('Rostered hours, 303.75 h')).toBeVisible();
  await expect(page.getByLabel('Cost, £4,014')).toBeVisible();
  await expect(page.getByRole('button', { name: /\d (shifts|nights)/ })).toHaveText([
    /Ana Silva.*13 shifts · 30 h annual leave.*96.75 h.*£1,260/,
    /Ben Carter.*9 shifts · 8 h sick.*71.5 h.*£858/,
    /Cleo Marsh.*14 nights · \+1 h clock change.*113 h.*£1,639/,
    /Dev Patel.*Has left · 3 shifts.*22.5 h.*£257/,
  ]);
});

test('a person’s row opens the breakdown of their hours', async ({ openApp }) => {
  const { page } = await openCafe(openApp);
  await openPreviousMonth(page);

  await pressButton(page, /Cleo Marsh/);

  await expect(page.getByRole('dialog', { name: 'Cleo Marsh' })).toHaveText(
    /20 h over contract.*nights113 h.*weekends41 h.*holidays8 h.*£1,638.50.*24 October[^S]*clock change9 h/,
  );
});
