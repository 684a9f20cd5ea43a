import { buildLeave, buildMember } from '../../../dev/testing/schedulingBuilders';
import { countBookedDays, getYearRange, listColleaguesOnLeave } from './leaveFacts';

const buildEntry = (startDate, endDate, fields) => buildLeave({ startDate, endDate, ...fields });

describe('colleagues on leave', () => {
  const request = buildEntry('2027-03-01', '2027-03-05', { status: 'requested' });
  const colleague = buildMember({ id: 'B' });
  const members = [buildMember(), colleague, buildMember({ id: 'C', active: false })];

  test.each([
    ['leave on the last day', { startDate: '2027-03-05' }, [colleague], []],
    ['leave on the day after', { startDate: '2027-03-06' }, [], []],
    ['a request', { status: 'requested' }, [], [colleague]],
    ['declined leave', { status: 'declined' }, [], []],
    ['leave of a former member', { membershipId: 'C' }, [], []],
  ])('with %s', (_, fields, approved, requested) => {
    const leave = [request, buildLeave({ membershipId: 'B', ...fields })];

    expect(listColleaguesOnLeave(request, leave, members)).toEqual({ approved, requested });
  });
});

describe('booked days of annual leave', () => {
  const twoWeeks = buildEntry('2027-03-01', '2027-03-14');
  const countDays = (leave, member) =>
    countBookedDays({ member: buildMember(member), leave }, 'annual', getYearRange('2027-06-01'));

  test('are five a week without fixed days', () => {
    expect(countDays([twoWeeks])).toBe(10);
  });

  test('are the fixed days of a member who has them', () => {
    expect(countDays([twoWeeks], { fixedDays: [1, 6] })).toBe(4);
  });

  test('count once where entries overlap', () => {
    expect(countDays([twoWeeks, buildEntry('2027-03-01', '2027-03-03')])).toBe(10);
  });

  test('exclude days of sick leave', () => {
    expect(countDays([twoWeeks, buildLeave({ type: 'sick' })])).toBe(9);
  });

  test('exclude requests', () => {
    expect(countDays([{ ...twoWeeks, status: 'requested' }])).toBe(0);
  });

  test('exclude the part in another year', () => {
    expect(countDays([buildEntry('2026-12-30', '2027-01-01')])).toBe(1);
  });
});
