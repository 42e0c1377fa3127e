import { getDisplayName } from './getDisplayName';

it('returns a name that has an extension', () => {
  const file = { uri: 'file:///stock.csv', name: 'stock.csv', mimeType: 'text/csv' };

  expect(getDisplayName(file)).toBe('stock.csv');
});

it("omits an Android document's id", () => {
  const file = { uri: 'content://downloads/msf%3A34', name: 'msf:34', mimeType: 'text/csv' };

  expect(getDisplayName(file)).toBeUndefined();
});
