import { renderHook } from '@testing-library/react-native';

import { useRecordIds } from './useRecordIds';

it('repeats the id of an equal body after a render', () => {
  const { result, rerender } = renderHook(useRecordIds);
  const firstBody = result.current.addRecordId({ title: 'Leak' });

  rerender(undefined);

  expect(result.current.addRecordId({ title: 'Leak' })).toEqual(firstBody);
});

it('gives an edited body a new id', () => {
  const { addRecordId } = renderHook(useRecordIds).result.current;
  const { id } = addRecordId({ title: 'Leak' });

  expect(addRecordId({ title: 'Leak in room 4' }).id).not.toBe(id);
});

it('gives an equal body a new id once the ids are cleared', () => {
  const { addRecordId, clearRecordIds } = renderHook(useRecordIds).result.current;
  const { id } = addRecordId({ body: 'Done' });

  clearRecordIds();

  expect(addRecordId({ body: 'Done' }).id).not.toBe(id);
});
