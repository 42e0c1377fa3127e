import { act } from '@testing-library/react-native';

import { listChecklistTemplates } from '@/api/generated';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

describe('the template editor', () => {
  it('saves a weekly template with a number item', async () => {
    const { api } = await renderApp({ path: '/templates/new' });
    await pressControl(/Start from scratch/);
    await enterText('Name', 'Cellar');
    await pressControl(/Department/);
    await pressControl('Kitchen');
    await pressControl('Weekly', 'tab');
    await pressControl('Thu', 'checkbox');
    await pressControl('Add an item');
    await enterText('What to check', 'Ice store');
    await pressControl('Number', 'tab');
    await enterText('Highest allowed', '−18');
    await pressControl('Add item');

    await pressControl('Save checklist');

    expect(api.getRequests('createChecklistTemplate')[0]?.body).toMatchObject({
      name: 'Cellar',
      schedule: { kind: 'weekly', days: [3] },
      dueTime: '10:00',
      items: [{ label: 'Ice store', kind: 'number', min: null, max: -18 }],
    });
  });

  it('keeps the ids of items that are reordered', async () => {
    const { api } = await renderApp({ path: '/templates/fridges' });

    await pressControl('Move Door seals clean up');
    await pressControl('Save checklist');

    expect(api.getRequests('updateChecklistTemplate')[0]?.body.items).toMatchObject([
      { id: 'item-1' },
      { id: 'item-0' },
    ]);
  });

  it('keeps a change to another field that arrives while the template is being edited', async () => {
    const { api } = await renderApp({ path: '/templates/fridges' });
    await pressControl('Move Door seals clean up');
    const { data: templates } = await listChecklistTemplates();
    api.setHandler('listChecklistTemplates', () =>
      templates.map((template) => ({ ...template, name: 'Renamed' })),
    );
    act(() => api.publishEvent('checklists'));
    await advanceTime(1000);

    await pressControl('Save checklist');

    expect(api.getRequests('updateChecklistTemplate')[0]?.body.name).toBe('Renamed');
  });

  it('saves a duplicate as a new template', async () => {
    const { api } = await renderApp({ path: '/templates/fridges' });

    await pressControl('Duplicate');
    await pressControl('Save checklist');

    expect(api.getRequests('createChecklistTemplate')[0]?.body.name).toBe(
      'Morning fridge check (copy)',
    );
  });
});
