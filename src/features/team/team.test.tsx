import { screen } from '@testing-library/react-native';

import { FRONT_OF_HOUSE_ID, getMemberByRole, KITCHEN_ID } from '@dev/fakeApi/state';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';

const STAFF_PROFILE_PATH = '/team/member-staff';

describe('team list', () => {
  it('searches names without their accents', async () => {
    await renderApp({ path: '/team' });

    await enterText('Search by name or role', 'lucia');

    expect(screen.getByText('Lucía Moreno')).toBeOnTheScreen();
    expect(screen.queryByText('Amara Okafor')).not.toBeOnTheScreen();
  });

  it('ignores the hidden search once only one member is left', async () => {
    await renderApp({
      role: 'owner',
      path: '/team',
      arrange({ api: { state } }) {
        state.members = [getMemberByRole(state, 'owner'), getMemberByRole(state, 'staff')];
      },
    });
    await enterText('Search by name or role', 'amara');
    await pressControl(/Amara Okafor/);
    await pressControl(/Remove from venue/);

    await pressControl('Remove');

    expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  it("colours an avatar by the member's first department, as a kiosk does", async () => {
    await renderApp({
      path: '/team',
      arrange({ api }) {
        getMemberByRole(api.state, 'staff').departmentIds = [FRONT_OF_HOUSE_ID, KITCHEN_ID];
      },
    });
    await screen.findByText('Staff · Kitchen, Front of house');

    expect(screen.getByText('AO', { includeHiddenElements: true })).toHaveStyle({
      color: '#075985',
    });
  });
});

describe('member profile', () => {
  it('shows staff neither pay nor controls', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/team/member-server' });

    expect(await screen.findByText('Lucía Moreno')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit details' })).not.toBeOnTheScreen();
    expect(api.getRequests('listMemberRates')).toEqual([]);
  });

  it("does not let a manager edit the owner's profile", async () => {
    await renderApp({ path: '/team/member-owner' });

    expect(await screen.findByText(/Only the owner can change/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit details' })).not.toBeOnTheScreen();
  });

  it('tells a manager which of their own details only the owner can change', async () => {
    await renderApp({ path: '/team/member-manager' });

    expect(await screen.findByText(/^Only the owner can change your role/)).toBeOnTheScreen();
  });

  it('sends only the edited fields', async () => {
    const { api } = await renderApp({ path: STAFF_PROFILE_PATH });
    await pressControl('Edit details');
    await pressControl('Front of house', 'checkbox');

    await pressControl('Save');

    expect(api.getRequests('updateMember')[0]?.body).toEqual({
      departmentIds: [KITCHEN_ID, FRONT_OF_HOUSE_ID],
    });
  });

  it('saves the removal of the last department', async () => {
    const { api } = await renderApp({ path: STAFF_PROFILE_PATH });
    await pressControl('Edit details');
    await pressControl('Kitchen', 'checkbox');

    await pressControl('Save');

    expect(api.getRequests('updateMember')[0]?.body).toEqual({ departmentIds: [] });
  });

  async function editWithArchivedDepartments() {
    const app = await renderApp({
      path: STAFF_PROFILE_PATH,
      arrange({ api: { state } }) {
        for (const department of state.departments) department.archived = true;
      },
    });
    await pressControl('Edit details');
    return app;
  }

  it('omits an archived department that the member is not in', async () => {
    await editWithArchivedDepartments();

    await screen.findByRole('checkbox', { name: 'Kitchen (archived)' });

    expect(screen.queryByRole('checkbox', { name: /Front of house/ })).toBeNull();
  });

  it('removes a member from an archived department', async () => {
    const { api } = await editWithArchivedDepartments();
    await pressControl('Kitchen (archived)', 'checkbox');

    await pressControl('Save');

    expect(api.getRequests('updateMember')[0]?.body).toEqual({ departmentIds: [] });
  });

  async function saveRate(rateText: string) {
    const app = await renderApp({ path: STAFF_PROFILE_PATH });
    await pressControl('Change hourly rate');
    await enterText('Hourly rate', rateText);
    await pressControl('Save');
    return app;
  }

  it('dates a new rate today', async () => {
    const { api } = await saveRate('15,5');

    expect(api.getRequests('updateMember')[0]?.body).toEqual({
      hourlyRate: 15.5,
      rateEffectiveDate: '2027-01-12',
    });
  });

  it('lists a new rate with the earlier one', async () => {
    await saveRate('15.5');

    expect(await screen.findByText('£15.50 an hour')).toBeOnTheScreen();
    expect(screen.getByText('£14.00 an hour')).toBeOnTheScreen();
  });

  it('removes a PIN only after confirmation', async () => {
    const { api } = await renderApp({ path: STAFF_PROFILE_PATH });
    await pressControl(/Kiosk PIN/);
    await pressControl('Remove PIN');
    expect(api.getRequests('updateMember')).toEqual([]);

    await pressControl('Remove PIN');

    expect(api.getRequests('updateMember')[0]?.body).toEqual({ pin: null });
  });

  it('offers reactivation after a deactivation', async () => {
    await renderApp({ path: STAFF_PROFILE_PATH });
    await pressControl(/Deactivate/);

    await pressControl('Deactivate');

    expect(await screen.findByText('Reactivate')).toBeOnTheScreen();
  });

  it('removes a member after confirmation', async () => {
    const { api } = await renderApp({ path: STAFF_PROFILE_PATH });
    await pressControl(/Remove from venue/);

    await pressControl('Remove');

    expect(api.getRequests('removeMember')[0]?.path).toEqual({ member_id: 'member-staff' });
  });
});

describe('invites', () => {
  it('shares several new codes in one message', async () => {
    const { device } = await renderApp({ path: '/team/invite' });
    await pressControl('Increase');
    await pressControl('Create 2 invite codes');

    await pressControl('Share all codes');

    expect(device.files.shareText).toHaveBeenCalledWith(
      expect.stringContaining('HARB2222\nHARB2223'),
    );
  });

  it('drops a revoked code from the list', async () => {
    await renderApp({ path: '/team/invite' });
    await pressControl('Create invite code');
    await pressControl('Close');
    await pressControl('Waiting (1)', 'tab');
    await pressControl('Revoke HARB2222');

    await pressControl('Revoke code');

    expect(await screen.findByText('No codes waiting')).toBeOnTheScreen();
  });

  it("warns that a member's new code replaces their open one", async () => {
    await renderApp({
      path: STAFF_PROFILE_PATH,
      arrange({ api }) {
        getMemberByRole(api.state, 'staff').userId = null;
      },
    });
    await pressControl(/Invite to the app/);

    await pressControl('Close');

    expect(await screen.findByText(/HARB2222 will stop working/)).toBeOnTheScreen();
  });

  it('adds a member who has no email address', async () => {
    const { api } = await renderApp({ path: '/team/invite' });
    await pressControl(/Add someone without email/);
    await enterText('Name', 'Kai');
    await enterText('Kiosk PIN', '00429');

    await pressControl('Add to team');

    expect(api.getRequests('createMember')[0]?.body).toEqual({
      id: expect.any(String),
      displayName: 'Kai',
      departmentIds: [],
      hourlyRate: null,
      pin: '0042',
    });
  });

  it('explains a deep link to staff', async () => {
    await renderApp({ role: 'staff', path: '/team/invite' });

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });
});

describe('departments', () => {
  it('adds a suggested department in one tap', async () => {
    const { api } = await renderApp({ path: '/departments' });

    await pressControl('Housekeeping');

    expect(api.state.departments.at(-1)?.name).toBe('Housekeeping');
  });

  it('gives different colours to suggestions tapped before the first is saved', async () => {
    const { api } = await renderApp({ path: '/departments' });
    api.injectFault('createDepartment', { kind: 'delay', durationMs: 5000 }, 2);

    await pressControl('Bar');
    await pressControl('Housekeeping');

    const colors = api.getRequests('createDepartment').map(({ body }) => body.color);
    expect(colors).toEqual(['#a855f7', '#22c55e']);
  });

  it('sends only the edited fields of a department', async () => {
    const { api } = await renderApp({ path: '/departments' });
    await pressControl(/Kitchen/);

    await pressControl('Teal', 'radio');
    await pressControl('Save');

    expect(api.getRequests('updateDepartment')[0]?.body).toEqual({ color: '#14b8a6' });
  });

  it('moves an archived department to its own section', async () => {
    await renderApp({ path: '/departments' });
    await pressControl(/Kitchen/);

    await pressControl('Archive department');

    expect(await screen.findByText('Archived')).toBeOnTheScreen();
  });
});

it("links a manager's own editor to the departments when the venue has none", async () => {
  const { getPathname } = await renderApp({
    path: '/team/member-manager',
    arrange: ({ api }) => (api.state.departments = []),
  });
  await pressControl('Edit details');

  await pressControl('Add departments');

  expect(getPathname()).toBe('/departments');
});
