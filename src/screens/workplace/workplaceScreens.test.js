import { fireEvent, screen } from '@testing-library/react-native';

import { contract } from '../../../dev/inMemoryApi/contract';
import { AMARA, BEN, CHLOE, MORNING } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildSpecialDate, MONDAY } from '../../../dev/testing/schedulingBuilders';
import { RULE_SETTINGS } from '../../components/setup/rules/ruleSettings';

const NURSE = { id: 'nurse', name: 'Nurse' };
const CARER = { id: 'carer', name: 'Carer' };

describe('Skills', () => {
  const renderNurseEditor = (options) =>
    renderApp({
      route: 'SkillEditor',
      params: { skillId: NURSE.id },
      skills: [NURSE],
      members: [AMARA, { ...BEN, skillIds: [NURSE.id] }, CHLOE],
      ...options,
    });

  test('sends only the ticks that changed, in one request', async () => {
    const { user, server } = await renderNurseEditor();

    for (const name of [/Amara/, /Ben/, /Chloe/, /Chloe/]) {
      await user.press(screen.getByRole('checkbox', { name }));
    }
    await pressButton('Save skill');

    expect(server.getRequests('updateSkill')).toMatchObject([
      { body: { addedMembershipIds: ['A'], removedMembershipIds: ['B'] } },
    ]);
  });

  test('says who has a skill and which shifts need it before deleting it', async () => {
    await renderNurseEditor({ shiftTypes: [{ ...MORNING, requiredSkillId: NURSE.id }] });

    await pressButton('Delete skill');

    expect(
      screen.getByText(/^1 person will no .* Morning will no longer need it/),
    ).toBeOnTheScreen();
  });

  test('an untouched order does not revert another manager’s', async () => {
    const { server } = await renderApp({ route: 'Skills', skills: [CARER, NURSE] });
    await pressButton(/^Order of skills/);
    server.data.skills = [NURSE, CARER];

    await pressButton('Save');

    expect(server.data.skills).toEqual([NURSE, CARER]);
  });

  test('a new order shows the one that another manager saved first', async () => {
    const cook = { id: 'cook', name: 'Cook' };
    const { server } = await renderApp({ route: 'Skills', skills: [CARER, NURSE, cook] });
    await pressButton(/^Order of skills/);
    await pressButton('Move Nurse up');
    server.data.skills = [cook, CARER, NURSE];

    await pressButton('Save');

    expect(screen.getByText(/^Changed to Cook, Carer, Nurse/)).toBeOnTheScreen();
  });

  test('saves a new order', async () => {
    const { server } = await renderApp({ route: 'Skills', skills: [CARER, NURSE] });

    await pressButton(/^Order of skills/);
    await pressButton('Move Nurse up');
    await pressButton('Save');

    expect(server.data.skills).toEqual([NURSE, CARER]);
  });
});

describe('Working rules', () => {
  const renderRule = (setting) => renderApp({ route: 'WorkingRules', params: { setting } });

  test('edits each rule of the contract within its bounds', () => {
    const listBounds = (rules) =>
      Object.entries(rules).map(([setting, { minimum, maximum }]) => [setting, minimum, maximum]);

    expect(listBounds(RULE_SETTINGS)).toEqual(
      listBounds(contract.components.schemas.WorkingRuleOverrides.properties),
    );
  });

  test('opens at the setting of a warning, and shows its new value', async () => {
    const { user } = await renderRule('maxShiftHours');

    await user.press(screen.getByRole('radio', { name: '12 h' }));
    await pressButton('Increase limit');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Hours in one shift, 12.5 h' })).toBeOnTheScreen();
  });

  test('does not overwrite another manager’s value unseen', async () => {
    const { user, server } = await renderRule('minRestHours');
    await user.press(screen.getByRole('radio', { name: 'Off' }));
    server.data.teams[0].rules.minRestHours = 12;

    await pressButton('Save');

    expect(server.data.teams[0].rules.minRestHours).toBe(12);
    expect(screen.getByText('Changed to 12 h while you were editing.')).toBeOnTheScreen();
  });
});

describe('Special dates', () => {
  const OPEN_DAY = buildSpecialDate({
    name: 'Open day',
    requiredCounts: [{ shiftTypeId: 'M', count: 1 }],
  });
  const renderOpenDay = () =>
    renderApp({ route: 'SpecialDateEditor', params: { date: MONDAY }, specialDates: [OPEN_DAY] });

  test('a closed date needs nobody on any shift', async () => {
    const { server } = await renderApp({ route: 'SpecialDateEditor' });

    fireEvent(screen.getByLabelText('Closed'), 'valueChange', true);
    await pressButton('Save date');

    expect(server.data.specialDates).toMatchObject([
      { requiredCounts: ['E', 'M', 'N'].map((shiftTypeId) => ({ shiftTypeId, count: 0 })) },
    ]);
  });

  test('a count that returns to the usual one follows the weekday again', async () => {
    const { server } = await renderOpenDay();

    await pressButton('Decrease Morning');
    await pressButton('Save date');

    expect(server.data.specialDates).toEqual([{ ...OPEN_DAY, requiredCounts: [] }]);
  });

  test('keeps another manager’s count for a different shift', async () => {
    const { server } = await renderOpenDay();
    await pressButton('Increase Night');
    server.data.specialDates[0].requiredCounts[0].count = 5;

    await pressButton('Save date');

    expect(server.data.specialDates[0].requiredCounts).toEqual([
      { shiftTypeId: 'M', count: 5 },
      { shiftTypeId: 'N', count: 1 },
    ]);
  });

  test('a new entry does not replace the one that its date has', async () => {
    const { server } = await renderApp({ route: 'SpecialDateEditor', specialDates: [OPEN_DAY] });

    await pressButton('Save date');

    expect(screen.getByText(/^This date is already in your list/)).toBeOnTheScreen();
    expect(server.data.specialDates).toEqual([OPEN_DAY]);
  });
});
