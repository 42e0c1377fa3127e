import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

async function openEditor(presetName: RegExp) {
  const app = await renderApp({ path: '/checklists' });
  act(() => router.navigate('/templates/new'));
  await pressControl(presetName);
  return app;
}

describe('the editor of a preset', () => {
  it('returns to the preset picker on Back', async () => {
    await openEditor(/Start from scratch/);

    await pressControl('Back');

    expect(screen.getByText('Start from scratch')).toBeOnTheScreen();
  });

  it('returns to the preset picker once edits are discarded', async () => {
    await openEditor(/Start from scratch/);
    await enterText('Name', 'Cellar');
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen.getByText('Start from scratch')).toBeOnTheScreen();
  });

  it('closes the screen after a save', async () => {
    const { getPathname } = await openEditor(/Morning fridge check/);
    await pressControl(/Department/);
    await pressControl('Kitchen');

    await pressControl(/^Save/);

    expect(getPathname()).toBe('/checklists');
  });
});
