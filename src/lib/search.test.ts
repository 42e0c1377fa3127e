import { createSearch, matchesSearch } from './search';

it.each([
  ['CREME', 'Crème brûlée'],
  ['lukasz', 'Łukasz'],
  ['milk (2', 'Whole milk (2 l)'],
])('finds "%s" in "%s"', (searchText, field) => {
  expect(matchesSearch(searchText, field)).toBe(true);
});

it('requires every word', () => {
  expect(matchesSearch('oat milk', 'Whole milk')).toBe(false);
});

it('lists prefix matches first', () => {
  const searchNames = createSearch(['Brioche', 'Cheddar', 'Chicken', 'Milk'], (name) => name);

  expect(searchNames('ch')).toEqual(['Cheddar', 'Chicken', 'Brioche']);
});
