import { removeTitles } from './titles';

test.each(['Dr Ben Cole', 'dr. Ben Cole', 'Dr.Ben Cole', 'Prof Dr Ben Cole'])(
  'removes the titles of "%s"',
  (displayName) => {
    expect(removeTitles(displayName)).toBe('Ben Cole');
  },
);

test.each(['Drew Cole', 'Missy Tan', 'Dr', 'Nurse 2', 'Mr T'])(
  'keeps "%s" whole',
  (displayName) => {
    expect(removeTitles(displayName)).toBe(displayName);
  },
);
