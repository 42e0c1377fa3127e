import { act, screen } from '@testing-library/react-native';

import { updateSop } from '@/api/generated';
import { TEXT_LIMITS } from '@/lib/fieldSchemas';
import { COOLING_SOP_ID } from '@dev/fakeApi/handlers/sops';
import { FRONT_OF_HOUSE_ID } from '@dev/fakeApi/state';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const READER_PATH = `/sops/${COOLING_SOP_ID}`;

describe('library', () => {
  it('searches the steps, ignoring case and accents', async () => {
    await renderApp({ role: 'staff', path: '/sops' });

    await enterText('Search procedures', 'PUREE');

    expect(screen.getByText('Cooling cooked food')).toBeOnTheScreen();
    expect(screen.queryByText('Fire evacuation')).toBeNull();
  });

  it('saves step photos for offline use, with the session token', async () => {
    const { device } = await renderApp({ role: 'staff', path: '/more' });

    await advanceTime(10);

    expect(device.photos.prefetchImages).toHaveBeenCalledWith(
      [expect.stringContaining('/photos/exit-plan?size=full')],
      expect.objectContaining({ Authorization: expect.stringMatching(/^Bearer /) }),
    );
  });

  it('counts only the unread procedures that apply to the member', async () => {
    await renderApp({ role: 'owner', path: '/sops' });

    expect(await screen.findByRole('radio', { name: 'To read · 1' })).toBeOnTheScreen();
  });
});

describe('reader', () => {
  it('opens after an offline start', async () => {
    const { setOnline, restartApp } = await renderApp({ role: 'staff', path: '/more' });
    await advanceTime(5000);
    await setOnline(false);

    await restartApp(READER_PATH);

    expect(await screen.findByText('Chill within 90 minutes.')).toBeOnTheScreen();
  });

  it('records that the member has read the version', async () => {
    await renderApp({ role: 'staff', path: READER_PATH });

    await pressControl("I've read this");

    expect(await screen.findByText("You've read this version · Today")).toBeOnTheScreen();
  });

  it('shows a pinned version after a newer one is published', async () => {
    const { restartApp } = await renderApp({ path: `${READER_PATH}/edit` });
    await enterText('Step 2 instructions', 'Use the blast chiller.');
    await pressControl('Publish version 2');
    await advanceTime(5000);

    await restartApp(`${READER_PATH}?version=1`);

    expect(await screen.findByText('This is an earlier version.')).toBeOnTheScreen();
    expect(screen.getByText('Chill within 90 minutes.')).toBeOnTheScreen();
  });

  it('opens the latest version from an earlier one', async () => {
    const { restartApp } = await renderApp({ path: `${READER_PATH}/edit` });
    await enterText('Step 2 instructions', 'Use the blast chiller.');
    await pressControl('Publish version 2');
    await restartApp(`${READER_PATH}?version=1`);

    await pressControl('Read the latest');

    expect(await screen.findByText('Use the blast chiller.')).toBeOnTheScreen();
  });

  it('explains a link to a procedure that does not exist', async () => {
    await renderApp({ role: 'staff', path: '/sops/unknown' });

    expect(await screen.findByText('Not here any more')).toBeOnTheScreen();
  });

  it('undoes archiving', async () => {
    const { api } = await renderApp({ path: READER_PATH });
    await pressControl('More actions');
    await pressControl(/^Archive/);

    await pressControl('Undo');

    expect(api.getRequests('setSopArchived').map(({ body }) => body.archived)).toEqual([
      true,
      false,
    ]);
  });

  it('lists who has not read the procedure', async () => {
    await renderApp({ path: `${READER_PATH}/readers` });

    expect(await screen.findByText('Read by 0 of 2')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('publishes a procedure for the chosen department', async () => {
    const { api } = await renderApp({ path: '/sops/new' });
    await enterText('Title', 'Handwashing');
    await pressControl('Department');
    await pressControl('Kitchen');
    await enterText('Step 1 instructions', 'Use soap.');

    await pressControl('Publish');

    expect(api.getRequests('createSop')[0]?.body).toMatchObject({
      title: 'Handwashing',
      departmentId: 'department-kitchen',
      steps: [{ text: 'Use soap.' }],
    });
  });

  it('offers a new version when a step changes', async () => {
    await renderApp({ path: `${READER_PATH}/edit` });

    await enterText('Step 1 instructions', 'Use shallow trays.');

    expect(screen.getByRole('button', { name: 'Publish version 2' })).toBeOnTheScreen();
  });

  it('shows the error of a change note after the content change is reverted', async () => {
    await renderApp({ path: `${READER_PATH}/edit` });
    await enterText('Title', 'Chilling');
    await enterText('What changed? (optional)', 'x'.repeat(TEXT_LIMITS.note + 1));
    await enterText('Title', 'Cooling cooked food');

    await pressControl('Save changes');

    expect(screen.getByText(/2,?000/)).toBeOnTheScreen();
  });

  it('keeps a version that is published while only the department is being edited', async () => {
    const { api } = await renderApp({ path: `${READER_PATH}/edit` });
    await pressControl(/^Department/);
    await pressControl('Front of house');
    const steps = [{ text: 'Use the blast chiller.', photoId: null }];
    await updateSop({ path: { sop_id: COOLING_SOP_ID }, body: { title: 'Chilling', steps } });
    act(() => api.publishEvent('sops'));
    await advanceTime(1000);

    await pressControl(/^(Save changes|Publish version)/);

    expect(api.getRequests('updateSop').at(-1)?.body).toMatchObject({
      title: 'Chilling',
      steps,
      departmentId: FRONT_OF_HOUSE_ID,
    });
  });

  it('drops a photo whose step is removed while it is being added', async () => {
    const { device } = await renderApp({ path: '/sops/new' });
    device.photos.pickPhoto.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve('file:///cache/library.jpg'), 5000)),
    );
    await pressControl('Choose photo');
    await pressControl(/^Add (a )?step/);

    await pressControl('Remove step 1');
    await advanceTime(5100);

    expect(screen.queryByRole('button', { name: 'Remove photo' })).not.toBeOnTheScreen();
  });

  it('rejects a blank step', async () => {
    await renderApp({ path: '/sops/new' });

    await pressControl('Publish');

    expect(await screen.findByText('Say what to do in this step')).toBeOnTheScreen();
  });

  it('moves a step without dragging', async () => {
    await renderApp({ path: `${READER_PATH}/edit` });

    await pressControl('Move Step 2 up');

    expect(screen.getByLabelText('Step 1 instructions')).toHaveDisplayValue(
      'Chill within 90 minutes.',
    );
  });

  it('asks before discarding edits', async () => {
    await renderApp({ path: READER_PATH });
    await pressControl('Edit procedure');
    await enterText('Title', 'Chilling');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('tells staff that they have no access', async () => {
    await renderApp({ role: 'staff', path: '/sops/new' });

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });
});
