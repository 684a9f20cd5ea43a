import { expect } from '@playwright/test';

/** Locates a cell of the week on screen, such as Ben's on "Monday". */
export function getCell(page, firstName, weekday) {
  return page.getByRole('button', { name: new RegExp(`^${firstName}, ${weekday} `) });
}

/** `content` is the end of the cell's label, such as "Morning, rest warning" or "no shift". */
export function expectCell(page, firstName, weekday, content) {
  return expect(getCell(page, firstName, weekday)).toHaveAccessibleName(
    new RegExp(`, ${content}$`),
  );
}

/** Opens a cell's Assign sheet and selects a shift without saving it. */
export async function chooseShift(page, firstName, weekday, shiftName) {
  await getCell(page, firstName, weekday).click();
  await page.getByRole('radio', { name: shiftName }).click();
}

/** `name` is "Day", "Week" or "Month". */
export function selectView(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}
