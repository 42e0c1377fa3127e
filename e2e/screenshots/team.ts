import { listMembers, updateMember } from '@/api/generated';

import { defineScenes, pressButtons, type TestMember } from '../support';

async function getProfilePath({ client }: TestMember): Promise<string> {
  const { data: members } = await listMembers({ client });
  return `/team/${members.find(({ displayName }) => displayName === 'Ben Hartley')?.id}`;
}

async function getRaisedProfilePath(manager: TestMember): Promise<string> {
  const profilePath = await getProfilePath(manager);
  await updateMember({
    client: manager.client,
    path: { member_id: profilePath.replace('/team/', '') },
    body: { hourlyRate: 14.75, rateEffectiveDate: '2027-02-01' },
  });
  return profilePath;
}

defineScenes('team', [
  { name: 'list', role: 'manager', path: '/team' },
  { name: 'list-empty', role: 'owner', path: '/team', state: 'empty' },
  { name: 'list-error', role: 'manager', path: '/team', state: 'error' },
  { name: 'profile', role: 'manager', path: getRaisedProfilePath },
  { name: 'profile-for-staff', role: 'staff', path: getProfilePath },
  { name: 'edit', role: 'owner', path: getProfilePath, prepare: pressButtons('Edit details') },
  {
    name: 'rate',
    role: 'owner',
    path: getProfilePath,
    prepare: pressButtons('Change hourly rate'),
  },
  { name: 'pin', role: 'owner', path: getProfilePath, prepare: pressButtons(/Kiosk PIN/) },
  {
    name: 'remove-pin',
    role: 'owner',
    path: getProfilePath,
    prepare: pressButtons(/Kiosk PIN/, 'Remove PIN'),
  },
  { name: 'remove', role: 'owner', path: getProfilePath, prepare: pressButtons(/Remove from/) },
  { name: 'invite', role: 'owner', path: '/team/invite' },
  { name: 'invite-code', role: 'owner', path: '/team/invite', prepare: pressButtons(/^Create/) },
  {
    name: 'open-invites',
    role: 'owner',
    path: '/team/invite',
    prepare: (page) => page.getByRole('tab', { name: /Waiting/ }).click(),
  },
  { name: 'add', role: 'owner', path: '/team/invite', prepare: pressButtons(/without email/) },
  { name: 'invite-no-permission', role: 'staff', path: '/team/invite' },
  { name: 'departments', role: 'manager', path: '/departments' },
  { name: 'departments-empty', role: 'owner', path: '/departments', state: 'empty' },
  { name: 'department', role: 'manager', path: '/departments', prepare: pressButtons(/Kitchen/) },
]);
