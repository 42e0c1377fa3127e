import { randomUUID } from 'node:crypto';

import {
  createDepartment,
  createInvite,
  createVenue,
  listMemberships,
  logIn,
  redeemInvite,
  signUp,
  updateMember,
  type MembershipRead,
  type MemberUpdate,
  type Role,
  type SessionRead,
  type VenueCreate,
} from '@/api/generated';
import { createClient, type Client } from '@/api/generated/client';
import { getDemoLogin } from '@dev/testing/getDemoLogin';

import type { TestServer } from './server';

export const PASSWORD = 'correct-horse-battery';

/** An account. Pass `client` to a generated call: `listShifts({ client, query })`. */
export interface TestUser extends SessionRead {
  client: Client;
}

export type TestMember = TestUser & MembershipRead;
export type TestVenue = Awaited<ReturnType<typeof createTestVenue>>;

const DEFAULT_NAMES: Record<Role, string> = {
  owner: 'Olivia Owens',
  manager: 'Marco Mancini',
  supervisor: 'Sofia Silva',
  staff: 'Sam Stewart',
};

function createApiClient(server: TestServer, headers: Record<string, string> = {}): Client {
  const client = createClient({
    baseURL: server.apiUrl,
    headers,
    proxy: false,
    throwOnError: true,
  });
  client.instance.interceptors.response.use(null, (error) => {
    error.message += `: ${error.config.url} ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}

function buildUser(server: TestServer, session: SessionRead): TestUser {
  return {
    ...session,
    client: createApiClient(server, { Authorization: `Bearer ${session.token}` }),
  };
}

function buildMember(server: TestServer, user: TestUser, membership: MembershipRead): TestMember {
  const headers = { Authorization: `Bearer ${user.token}`, 'X-Venue-Id': membership.venue.id };
  return { ...user, ...membership, client: createApiClient(server, headers) };
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up an account that belongs to no venue. */
async function createTestUser(server: TestServer, displayName: string): Promise<TestUser> {
  const body = { email: generateEmail(), password: PASSWORD, displayName };
  const { data: session } = await signUp({ client: createApiClient(server), body });
  return buildUser(server, session);
}

/** Creates a venue with its owner and nothing else. */
export async function createEmptyVenue(server: TestServer, fields: Partial<VenueCreate> = {}) {
  const user = await createTestUser(server, DEFAULT_NAMES.owner);
  const { data: membership } = await createVenue({
    client: user.client,
    body: {
      name: 'Corner Café',
      type: 'cafe',
      timezone: 'Europe/London',
      currency: 'GBP',
      ...fields,
    },
  });
  return buildMember(server, user, membership);
}

/** Creates a venue with its owner and a Kitchen department, which `addMember` assigns. */
export async function createTestVenue(server: TestServer, fields: Partial<VenueCreate> = {}) {
  const owner = await createEmptyVenue(server, fields);
  const { data: department } = await createDepartment({
    client: owner.client,
    body: { name: 'Kitchen', color: '#f97316' },
  });

  async function addMember(role: Role, changes: MemberUpdate = {}): Promise<TestMember> {
    if (role === 'owner') return owner;
    const user = await createTestUser(server, changes.displayName ?? DEFAULT_NAMES[role]);
    const { data: invite } = await createInvite({ client: owner.client, body: { role } });
    const { data: joined } = await redeemInvite({
      client: user.client,
      body: { code: invite.code },
    });
    await updateMember({
      client: owner.client,
      path: { member_id: joined.member.id },
      body: { departmentIds: [department.id], ...changes },
    });
    return loadMember(server, user);
  }

  return { id: owner.venue.id, owner, department, addMember };
}

async function loadMember(server: TestServer, user: TestUser): Promise<TestMember> {
  const [membership] = (await listMemberships({ client: user.client })).data;
  if (!membership) throw new Error(`${user.user.email} has no membership.`);
  return buildMember(server, user, membership);
}

export async function signInToDemo(server: TestServer, loginName: string): Promise<TestMember> {
  const body = getDemoLogin(loginName);
  const { data: session } = await logIn({ client: createApiClient(server), body });
  return loadMember(server, buildUser(server, session));
}
