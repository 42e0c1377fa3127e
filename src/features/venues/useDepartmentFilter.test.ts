import { act, renderHook } from '@testing-library/react-native';

import { useDepartmentFilter } from './useDepartmentFilter';

it.each([
  [['bar', 'kitchen'], 'kitchen'],
  [['bar', 'spa'], undefined],
  [['kitchen'], undefined],
])('with the departments %j, a selection of "kitchen" filters by %s', (ids, expected) => {
  const { result } = renderHook(() => useDepartmentFilter(ids.map((id) => ({ id }))));

  act(() => result.current.setDepartmentId('kitchen'));

  expect(result.current.departmentId).toBe(expected);
});
