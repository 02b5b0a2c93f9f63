import { isAmbiguousAmount, parseAmountCents } from '../../src/utils/amounts';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12', 1200],
  ['12,5', 1250],
  ['€ 12,50', 1250],
  [' 12,50 euro ', 1250],
  ['12,-', 1200],
  ['12,', 1200],
  [',50', 50],
  ['0,01', 1],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1 234,56', 123456],
  ['1.234,-', 123400],
  ['1234,56', 123456],
  ['10.000,00', 1000000],
])('parses %p as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each([
  ['1.15', 115],
  ['4.35', 435],
  ['19.99', 1999],
])('parses %p without a floating-point error', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each([
  '',
  '€',
  ',',
  'twelve',
  '-5',
  '12 50',
  '1e3',
  '0,125',
  '1.234.56',
  '12,50,1',
  '1.23,45',
])('rejects %p', text => {
  expect(parseAmountCents(text)).toBeNull();
});

test.each(['1.234', '1,234', '€ 10.000'])('rejects %p as ambiguous', text => {
  expect([parseAmountCents(text), isAmbiguousAmount(text)]).toEqual([
    null,
    true,
  ]);
});
