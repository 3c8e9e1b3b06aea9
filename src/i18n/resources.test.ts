import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import permissionTexts from './permission-texts.json';
import { resources } from './resources';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const LANGUAGES = Object.keys(resources);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Their keys are values that the server sends, so the source does not name them. */
const SERVER_KEYED_NAMESPACES = ['emotions', 'errors', 'languages'];

/** Returns `[key, text]` pairs, with keys such as "auth.code.title". */
function flattenTexts(node, keyPath = []) {
  if (typeof node === 'string') return [[keyPath.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) => flattenTexts(child, [...keyPath, name]));
}

const getKeys = (node) => flattenTexts(node).map(([key]) => key);
const getPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join(' ');

/** Returns the English keys, each plural key once for every plural category of `language`. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = getKeys(resources.en).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)];
}

/** Returns a pattern for each key-like literal in the source. `${...}` matches one key segment. */
function readKeyPatterns() {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  const literals = source.matchAll(/['`](?:\w+:)?(\w(?:[\w.]|\$\{.*?\})*)['`]/g);
  return [...new Set([...literals].map(([, literal]) => literal))].map(
    (literal) => new RegExp(`^${literal.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
}

describe.each(LANGUAGES)('the %s interface', (language) => {
  const keys = getKeys(resources[language]);
  const expectedKeys = getExpectedKeys(language);

  test('has every key and plural form', () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English texts', () => {
    const englishTexts = Object.fromEntries(flattenTexts(resources.en));

    const mismatches = flattenTexts(resources[language]).filter(([key, text]) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return englishText && getPlaceholders(text) !== getPlaceholders(englishText);
    });

    expect(mismatches).toEqual([]);
  });

  test('has every iOS permission text', () => {
    expect(getKeys(permissionTexts[language])).toEqual(getKeys(permissionTexts.en));
  });
});

test('the source uses every key', () => {
  const patterns = readKeyPatterns();
  const isUsed = (key) => patterns.some((pattern) => pattern.test(key.replace(PLURAL_SUFFIX, '')));

  const unusedKeys = Object.entries(resources.en)
    .filter(([namespace]) => !SERVER_KEYED_NAMESPACES.includes(namespace))
    .flatMap(([namespace, texts]) =>
      getKeys(texts)
        .filter((key) => !isUsed(key))
        .map((key) => `${namespace}:${key}`),
    );

  expect(unusedKeys).toEqual([]);
});
