import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as translations from './en';

const SOURCE_DIRECTORY = join(__dirname, '..');
const SUBJECTS = Object.keys(translations).join('|');
/** A string or template literal such as 'roster.title' or `roster.view.${view}`. */
const REFERENCE_PATTERN = new RegExp(
  String.raw`(?<=['"\`])(?:${SUBJECTS})\.(?:[\w.]|\$\{.*?\}\)?\}?)+(?=['"\`])`,
  'g',
);

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

/** Each `pattern` also matches the key's children, and its plural and context forms. */
function listReferences() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap((source) => source.match(REFERENCE_PATTERN) ?? [])
    .map((text) => {
      const expression = text.replaceAll('.', '\\.').replace(/\$\{.*?\}(\)\})?/g, '\\w+');
      return { text, pattern: new RegExp(`^${expression}($|[._])`) };
    });
}

const keys = listKeys(translations);
const references = listReferences();

test('every key in the source has a translation', () => {
  const missingKeys = references
    .filter(({ pattern }) => !keys.some((key) => pattern.test(key)))
    .map(({ text }) => text);

  expect(missingKeys).toEqual([]);
});

test('every translation is used in the source', () => {
  const unusedKeys = keys.filter((key) => !references.some(({ pattern }) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
