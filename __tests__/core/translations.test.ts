import { LANGUAGES } from '../../src/core/settings/settings';
import { resources } from '../../src/i18n/resources';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholdersByKey(language: keyof typeof resources) {
  return Object.fromEntries(
    flattenTexts(resources[language].translation).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );
}

describe.each(LANGUAGES)('language %s', (language) => {
  test('has the same keys and placeholders as English', () => {
    expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
  });

  test('has no empty text', () => {
    expect(
      flattenTexts(resources[language].translation).filter(([, text]) => !text.trim()),
    ).toEqual([]);
  });
});
