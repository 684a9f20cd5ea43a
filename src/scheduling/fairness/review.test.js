import { buildHistory, buildTeamContext } from '../../../dev/testing/fairnessBuilders';
import { reviewRoster } from './review';

test('an empty history flags nobody, even above their fair share', () => {
  const context = buildTeamContext({
    rows: { A: 'NN', B: '--NN' },
    members: { A: { weeklyHoursTarget: 8 }, B: { weeklyHoursTarget: 40 } },
  });

  const { fairness, membersFlaggedByHistory } = reviewRoster(context, buildHistory());

  expect(fairness.history.rows[0].duties.night.isFlagged).toBe(true);
  expect(membersFlaggedByHistory).toEqual([]);
});
