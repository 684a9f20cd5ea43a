import vectors from '../../../server/testdata/terms-vectors.json';
import { getTermsOnDate } from './contracts';

test.each(Object.entries(vectors.expectedTargetsByDate))(
  'the target on %s is %d',
  (date, expected) => {
    expect(getTermsOnDate({ terms: vectors.terms }, date).weeklyHoursTarget).toBe(expected);
  },
);
