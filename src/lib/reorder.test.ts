import { getDropIndex } from './reorder';

it.each([
  [99, 1],
  [100, 2],
  [900, 3],
  [-25, 0],
])('drops the second row, dragged by %i, at index %i', (distance, expected) => {
  expect(getDropIndex([50, 80, 200, 50], 1, distance)).toBe(expected);
});
