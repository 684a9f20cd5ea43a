import { buildUpdate, mergeChanges } from './recordChanges';

describe('buildUpdate', () => {
  test('holds the changed fields and their previous values', () => {
    const record = { id: 'ada', name: 'Ada', days: [1], phone: null };

    const update = buildUpdate(record, { name: 'Ada', days: [], phone: '0123' });

    expect(update).toEqual({ days: [], phone: '0123', expected: { days: [1], phone: null } });
  });

  test('is null when only the order of keys differs', () => {
    const update = buildUpdate({ rules: { rest: 11, days: 6 } }, { rules: { days: 6, rest: 11 } });

    expect(update).toBeNull();
  });
});

describe('mergeChanges', () => {
  test('keeps changes to different keys of a nested object', () => {
    const result = mergeChanges({
      base: { rules: { rest: 11, days: 6 } },
      local: { rules: { rest: 12, days: 6 } },
      remote: { rules: { rest: 11, days: 5 } },
    });

    expect(result).toEqual({ merged: { rules: { rest: 12, days: 5 } }, conflicts: [] });
  });

  test('keeps the local value of a conflict, and lists the remote one by path', () => {
    const result = mergeChanges({
      base: { rules: { rest: 11 } },
      local: { rules: { rest: 12 } },
      remote: { rules: { rest: null } },
    });

    expect(result).toEqual({
      merged: { rules: { rest: 12 } },
      conflicts: [{ path: 'rules.rest', remoteValue: null }],
    });
  });

  test('treats a list as one value', () => {
    const { conflicts } = mergeChanges({
      base: { days: [1, 2] },
      local: { days: [0, 2] },
      remote: { days: [1, 3] },
    });

    expect(conflicts).toEqual([{ path: 'days', remoteValue: [1, 3] }]);
  });

  test('finds no conflict in the same change on both sides', () => {
    const { conflicts } = mergeChanges({
      base: { name: 'Ada', hours: 8 },
      local: { name: 'Ben', hours: 9 },
      remote: { name: 'Ben', hours: 8 },
    });

    expect(conflicts).toEqual([]);
  });

  test('follows keys that the remote side added or removed', () => {
    const { merged } = mergeChanges({
      base: { early: 1, late: 1 },
      local: { early: 2, late: 1 },
      remote: { early: 1, night: 1 },
    });

    expect(merged).toStrictEqual({ early: 2, night: 1 });
  });
});
