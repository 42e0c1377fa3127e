import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

async function openOrderList() {
  const app = await renderApp({ path: '/stock' });
  await pressControl('Order');
  return app;
}

describe('the order list', () => {
  it('shares par minus on hand by supplier, with edited quantities', async () => {
    const { device } = await renderApp({ path: '/order-list' });
    await enterText('Olive oil', '5');

    await pressControl('Share order');

    expect(device.files.shareText).toHaveBeenCalledWith(
      'Order for The Harbour Hotel, Tue 12 Jan\n\nCoastal\n- Olive oil, 5 L\n\nGreenacre\n- Lemons, 42',
    );
  });

  it('marks a negative quantity instead of leaving its item out', async () => {
    await renderApp({ path: '/order-list' });

    await enterText('Olive oil', '-5');

    expect(screen.getByText('Enter 0 or more')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share order' })).toBeDisabled();
  });

  it('leaves out an item whose quantity is blank', async () => {
    const { device } = await renderApp({ path: '/order-list' });
    await enterText('Olive oil', '');

    await pressControl('Share order');

    expect(device.files.shareText).toHaveBeenCalledWith(expect.not.stringContaining('Olive oil'));
  });

  it('asks before discarding an edited quantity', async () => {
    await openOrderList();
    await enterText('Olive oil', '5');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it("asks before discarding an edit after another supplier's order was shared", async () => {
    await openOrderList();
    await enterText('Olive oil', '5');
    await pressControl('Greenacre', 'radio');
    await pressControl('Share order');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before discarding an edit after the share sheet was cancelled', async () => {
    const { device } = await openOrderList();
    device.files.shareText.mockResolvedValue(false);
    await enterText('Olive oil', '5');
    await pressControl('Share order');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without asking once the edits are shared', async () => {
    const { getPathname } = await openOrderList();
    await enterText('Olive oil', '5');
    await pressControl('Share order');

    await pressControl('Back');

    expect(getPathname()).toBe('/stock');
  });
});
