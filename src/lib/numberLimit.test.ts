import { isStorableNumber } from '@/features/checklists/itemRules';
import { stockLevelSchema } from '@/features/inventory/units';

describe.each([
  { value: 999_999_999.999, expected: true },
  { value: 1_000_000_000, expected: false },
])('the validity of $value', ({ value, expected }) => {
  it(`is ${expected} for a reading`, () => {
    expect(isStorableNumber(value)).toBe(expected);
  });

  it(`is ${expected} for a stock level`, () => {
    expect(stockLevelSchema.safeParse(value).success).toBe(expected);
  });
});
