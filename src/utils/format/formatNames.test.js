import '../../i18n';
import { formatList, getInitials } from './formatNames';

test.each([
  ['Amara Okafor', 'AO'],
  ['Dr Ben Cole', 'BC'],
  ['Ward 3', 'W3'],
  ['hana', 'H'],
  ['Zoë "Zo" Šimek, RN', 'ZŠ'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [['Chloe'], 'Chloe'],
  [['Chloe', 'Dev'], 'Chloe and Dev'],
  [['Ben', 'Chloe', 'Dev'], 'Ben, Chloe and Dev'],
])('lists %j as "%s"', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test('keeps markup and translation syntax in a name as text', () => {
  expect(formatList(['<b>', '$t(common.off)'])).toBe('<b> and $t(common.off)');
});
