import openApi from '../../server/openapi.json';
import en from '../../src/i18n/en';
import nl from '../../src/i18n/nl';

const flattenTexts = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = texts =>
  Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );

test('Dutch and English have the same keys, with the same placeholders', () => {
  expect(getPlaceholdersByKey(nl)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(flattenTexts({ en, nl }).filter(([, text]) => !text.trim())).toEqual(
    [],
  );
});

test('every error code of the server has a translation', () => {
  const codes = openApi.components.schemas.ErrorCode.enum;

  expect(codes.filter(code => !nl.errors[code] || !en.errors[code])).toEqual(
    [],
  );
});
