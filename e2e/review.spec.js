import { addCalendarDays, DAYS_PER_WEEK } from '../src/utils/time/dates';
import { formatLongDate } from '../src/utils/format/formatDates';
import {
  createRoster,
  createTeam,
  expect,
  getNextMonday,
  pressButton,
  publishRoster,
  test,
} from './support';

const STAFF_NAMES = ['Ben Carter', 'Chloe Tan', 'Dev Patel', 'Elena Rossi'];

test('acceptance 7: a member with 4 unpopular shifts against 1 is flagged', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: STAFF_NAMES });
  await createRoster(team, { rows: { Ben: 'NNNN', Chloe: 'N', Dev: '-N', Elena: '--N' } });
  const page = await openApp(team.manager, team);

  await pressButton(page, 'Check');

  await expect(
    page.getByLabel(/^Ben Carter, .*flagged: 4 unpopular shifts; the average is 1.8/),
  ).toBeVisible();
  await expect(page.getByLabel('1 Flagged')).toBeVisible();
});

test('a member with every Saturday of eight weekly rosters is flagged', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: STAFF_NAMES });
  const rows = { Ben: '-----M', Chloe: 'M', Dev: '-M', Elena: '--M' };
  const currentMonday = addCalendarDays(getNextMonday(), -DAYS_PER_WEEK);
  for (let weeksAgo = 7; weeksAgo > 0; weeksAgo -= 1) {
    const startDate = addCalendarDays(currentMonday, -weeksAgo * DAYS_PER_WEEK);
    await publishRoster(team, await createRoster(team, { startDate, rows }));
  }
  await createRoster(team, { startDate: currentMonday, rows });
  const page = await openApp(team.manager, team);

  await pressButton(page, 'Check');
  await expect(page.getByText('Ben is flagged with the last 12 weeks')).toBeVisible();
  await page.getByRole('radio', { name: 'With last 12 weeks' }).click();

  await expect(
    page.getByLabel(/^Ben Carter, 8 weeks, .*flagged: 8 weekend shifts; the average is 2$/),
  ).toBeVisible();
  await expect(page.getByLabel('1 Flagged')).toBeVisible();
});

test('a conflict opens its week and cell', async ({ openApp }) => {
  const team = await createTeam({ nameOnlyNames: ['Ben Carter'] });
  const roster = await createRoster(team, { weeks: 2, rows: { Ben: '----------NE' } });
  const page = await openApp(team.manager, team);
  await pressButton(page, 'Check');

  await pressButton(page, /Ben has 8 hours of rest/);

  await expect(page.getByRole('dialog')).toContainText(
    formatLongDate(addCalendarDays(roster.startDate, 11)),
  );
  await expect(page.getByText('Week 2 of 2')).toBeVisible();
});
