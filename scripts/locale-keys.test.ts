import { ENGLISH_RESOURCES } from '@kleisma/mobile/src/locales/en';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../packages/mobile/src');

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
  .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

/** Each string literal as a pattern, in which a `${…}` placeholder matches any text. */
const keyPatterns = Array.from(
  sourceText.matchAll(/['`](?:\w+:)?((?:[\w.]|\$\{[^}]+\})+)['`]/g),
  ([, literal]) => literal.replace(/\$\{[^}]+\}/g, '*'),
)
  .filter((literal) => /\w/.test(literal))
  .map((literal) => new RegExp(`^${literal.replaceAll('.', '\\.').replaceAll('*', '.+')}$`));

const keyPrefixes = Array.from(
  sourceText.matchAll(/keyPrefix: '([\w.]+)'/g),
  ([, prefix]) => prefix,
);

function isKeyUsed(key) {
  const spellings = [key, ...keyPrefixes.map((prefix) => key.replace(`${prefix}.`, ''))];
  return keyPatterns.some((pattern) => spellings.some((spelling) => pattern.test(spelling)));
}

function listKeys(resource) {
  return Object.entries(resource).flatMap(([segment, value]) =>
    typeof value === 'string'
      ? [segment.replace(/_\w+$/, '')]
      : listKeys(value).map((key) => `${segment}.${key}`),
  );
}

test.each(Object.keys(ENGLISH_RESOURCES))('the %s namespace has no unused key', (namespace) => {
  const keys = listKeys(ENGLISH_RESOURCES[namespace]);

  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});
