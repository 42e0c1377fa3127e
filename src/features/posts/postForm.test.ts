import { postFormSchema } from './postForm';

const valuesWithLongTitle = {
  departmentId: 'kitchen',
  title: 'x'.repeat(121),
  body: 'Out of lemons',
  photoId: null,
  isPinned: false,
};

it('rejects a fault whose title is over the limit', () => {
  const { error } = postFormSchema.safeParse({ ...valuesWithLongTitle, kind: 'fault' });

  expect(error?.issues).toMatchObject([{ path: ['title'] }]);
});

it('rejects an empty fault title with the message for faults', () => {
  const { error } = postFormSchema.safeParse({ ...valuesWithLongTitle, kind: 'fault', title: '' });

  expect(error?.issues).toMatchObject([
    { path: ['title'], message: "Say what's wrong in a few words" },
  ]);
});

it('ignores the hidden title of a handover note', () => {
  const { data } = postFormSchema.safeParse({ ...valuesWithLongTitle, kind: 'handover' });

  expect(data).toMatchObject({ title: '', body: 'Out of lemons' });
});
