import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { MemberRead, Role } from '@/api/generated';
import { useSessionStore } from '@/store/session';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { renderSettings } from '@dev/testing/renderSettings';

describe('venue', () => {
  it('sends only the edited settings', async () => {
    const { api } = await renderApp({ path: '/settings/venue' });
    await enterText('Overtime after', '37,5');
    await pressControl('Week starts on');
    await pressControl('Sunday');

    await pressControl('Save');

    expect(api.getRequests('updateVenue')[0]?.body).toEqual({
      overtimeThresholdHours: 37.5,
      weekStartDay: 6,
    });
  });

  it('shows the week start and says that an approval fixes it', async () => {
    await renderApp({ role: 'owner', path: '/settings/venue' });

    expect(await screen.findByText('Monday')).toBeOnTheScreen();
    expect(screen.getByText('Fixed once you approve a timesheet')).toBeOnTheScreen();
  });

  it('shows a wrong password and keeps the venue', async () => {
    await renderSettings('owner');
    await pressControl(/Delete venue/);
    await enterText('Your password', 'wrong');

    await pressControl('Delete venue forever');

    expect(screen.getByText("That password isn't right.")).toBeOnTheScreen();
  });

  it('hides the ownership actions after a transfer', async () => {
    await renderSettings('owner');
    await pressControl(/Transfer ownership/);
    await pressControl('New owner');
    await pressControl('Marcus Reid');
    await enterText('Your password', 'password');

    await pressControl('Transfer ownership');

    expect(screen.queryByText('Delete venue')).not.toBeOnTheScreen();
  });
});

describe('several venues', () => {
  async function renderWithTwoVenues(role: Role, path: string) {
    const app = await renderApp({ role, path });
    const { api } = app;
    const secondVenue = { ...api.state.venue, id: 'venue-second', name: 'La Plaza' };
    const buildSecondMembership = (member: MemberRead) => ({
      venue: secondVenue,
      member: { ...member, id: 'member-second', venueId: secondVenue.id },
    });
    api.setHandler('createVenue', ({ member }) => buildSecondMembership(member));
    api.setHandler('listMemberships', ({ member }) => [
      { venue: api.state.venue, member },
      buildSecondMembership(member),
    ]);
    return app;
  }

  async function openVenuePicker() {
    const app = await renderWithTwoVenues('staff', '/');
    act(() => router.push('/settings'));
    await pressControl(/Switch venue/);
    return app;
  }

  it('opens Home in the chosen venue', async () => {
    const { getPathname } = await openVenuePicker();

    await pressControl(/La Plaza/);

    expect([getPathname(), useSessionStore.getState().activeVenueId]).toEqual([
      '/',
      'venue-second',
    ]);
  });

  it('opens Home in a newly created venue', async () => {
    const { getPathname } = await openVenuePicker();
    await pressControl(/Create a venue/);
    await enterText('Venue name', 'La Plaza');
    await pressControl('Time zone');
    await pressControl('Madrid, Spain');

    await pressControl('Create venue');

    expect(getPathname()).toBe('/');
  });

  it("switches after one confirmation that discards a covered form's input", async () => {
    const { getPathname } = await renderWithTwoVenues('manager', '/items/new');
    await enterText('Name', 'Lemons');
    act(() => router.push('/settings'));
    await pressControl(/Switch venue/);

    await pressControl('Discard');
    await pressControl(/La Plaza/);

    expect([getPathname(), useSessionStore.getState().activeVenueId]).toEqual([
      '/',
      'venue-second',
    ]);
  });

  it('explains the loss of the active venue', async () => {
    const { api } = await renderSettings('staff');
    api.setHandler('listMemberships', () => []);

    act(() => api.publishEvent('venues'));

    expect(await screen.findByText(/no longer have access/)).toBeOnTheScreen();
  });
});

describe('above an edited form', () => {
  async function openAboveForm(path: string) {
    const app = await renderApp({ role: 'owner', path: '/items/new' });
    await enterText('Name', 'Limes');
    act(() => router.push(path));
    return app;
  }

  describe.each([
    ['Sign out', '/settings'],
    ['Delete my data', '/settings'],
    ['Delete venue', '/settings'],
    ['Transfer ownership', '/settings'],
    ['Use this device as a kiosk', '/settings/kiosks'],
  ])('"%s"', (label, path) => {
    const labelPattern = new RegExp(label);

    it('is cancelled when the user keeps editing', async () => {
      await openAboveForm(path);
      await pressControl(labelPattern);

      await pressControl('Keep editing');

      expect(screen.queryByRole('heading', { name: labelPattern })).toBeNull();
    });

    it('continues when the user discards the input', async () => {
      await openAboveForm(path);
      await pressControl(labelPattern);

      await pressControl('Discard');

      expect(screen.getByRole('heading', { name: labelPattern })).toBeOnTheScreen();
    });
  });
});
