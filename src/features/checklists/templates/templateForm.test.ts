import { mergeTemplateEdits, toTemplateFields } from './templateForm';

const TODAY = '2027-01-12';

describe('mergeTemplateEdits', () => {
  const initialFields = toTemplateFields(
    { name: 'Opening', schedule: { kind: 'weekly', days: [0], date: null }, dueTime: '07:00' },
    TODAY,
  );
  const latestFields = toTemplateFields(
    { name: 'Start', schedule: { kind: 'on_demand', days: [], date: null } },
    TODAY,
  );

  it('keeps a concurrent schedule change when the schedule was not edited', () => {
    const fields = { ...initialFields, active: false };

    expect(mergeTemplateEdits(fields, initialFields, latestFields)).toEqual({
      ...latestFields,
      active: false,
    });
  });

  it.each([{ kind: 'daily' as const }, { days: [1] }, { dueTimes: [{ time: '08:00' }] }])(
    'saves the whole schedule of the form after the edit %j',
    (edit) => {
      const fields = { ...initialFields, ...edit };

      expect(mergeTemplateEdits(fields, initialFields, latestFields)).toEqual({
        ...fields,
        name: 'Start',
      });
    },
  );
});
