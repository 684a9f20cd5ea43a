import { pressButton } from './fixtures';

/** Sets the time field named `label` to `time`, an `HH:mm` string. */
export async function pickTime(page, label, time) {
  const [hour, minute] = time.split(':').map(Number);
  await pressButton(page, new RegExp(`^${label}, `));
  await pressButton(page, `Hour ${hour}`);
  await pressButton(page, `Minute ${minute}`);
  await pressButton(page, 'Done');
}

/** Taps the radio buttons whose whole names are `names`, in order. */
export async function chooseOptions(page, ...names) {
  for (const name of names) await page.getByRole('radio', { name, exact: true }).click();
}

/** Chooses the one time zone that a search for `city` finds. */
export async function pickTimeZone(page, city) {
  await pressButton(page, /^Time zone, /);
  await page.getByRole('textbox', { name: 'City or country' }).fill(city);
  await page.getByRole('radio', { name: city }).click();
}
