import { AmountColumn } from './amounts';

function parseAmounts(texts) {
  const column = new AmountColumn();
  for (const text of texts) column.addText(text);
  return texts.map((text) => column.parseAmount(text));
}

test.each([
  ['12', 12, '0'],
  ['−0.125', -0.125, '0.000'],
  ['4,800.00', 4800, '#,##0.00'],
  ['1,234,567', 1234567, '#,##0'],
  ['1,23,456.50', 123456.5, '#,##0.00'],
  ['1.234,56', 1234.56, '#,##0.00'],
  ['1\u202F234,5\u00A0€', 1234.5, '#,##0.0" €"'],
  ['-$5.10', -5.1, '"$"0.00'],
  ['(950.00)', -950, '0.00;(0.00)'],
  ['12.3%', 0.123, '0.0%'],
])('%s is the number %d', (text, value, numberFormat) => {
  expect(parseAmounts([text])).toEqual([{ value, numberFormat }]);
});

test.each([
  ['a leading zero', '007'],
  ['a long identifier', '4111111111111111'],
  ['a telephone number', '+49301234'],
  ['digits in spaced groups', '555 123 456'],
  ['a date', '01.02.2026'],
  ['an IP address', '192.168.100.200'],
  ['an ambiguous comma', '1,234'],
  ['an ambiguous dot', '1.234'],
  ['a clause label', '(1)'],
  ['a range', '10-12'],
  ['an exponent', '1e5'],
])('%s stays text', (_, text) => {
  expect(parseAmounts([text])).toEqual([null]);
});

test('another amount of the column decides an ambiguous separator', () => {
  expect(parseAmounts(['1.234', '5,50'])[0].value).toBe(1234);
});

test('a column with both decimal separators decides nothing', () => {
  expect(parseAmounts(['1.234', '5,50', '5.50'])[0]).toBeNull();
});
