import type { MemberRead, SopRead, SopWrite } from '@/api/generated';

import { type FakeState, getMemberByRole, KITCHEN_ID } from '../state';
import { findRecord, getRecord, type Handlers } from '../types';

export const COOLING_SOP_ID = 'sop-1';

const INITIAL_SOPS: SopWrite[] = [
  {
    title: 'Cooling cooked food',
    departmentId: KITCHEN_ID,
    steps: [
      { text: 'Portion soups and purées into shallow trays.' },
      { text: 'Chill within 90 minutes.' },
    ],
  },
  {
    title: 'Fire evacuation',
    steps: [{ text: 'Leave by the nearest exit.', photoId: 'exit-plan' }],
  },
];

export function createSopsHandlers(state: FakeState): Handlers<'sops'> {
  /** Every published version, newest first. */
  const versions: SopRead[] = [];
  const acknowledgementTimes = new Map<string, string>();

  const listVersions = (sopId: string) => versions.filter(({ id }) => id === sopId);
  const getAcknowledgementKey = (sop: SopRead, member: MemberRead) =>
    `${sop.id}/${sop.version}/${member.id}`;

  function getVersion(sopId: string, version: number | string): SopRead {
    return getRecord(
      versions.filter((sop) => sop.version === Number(version)),
      sopId,
    );
  }

  function describeSop(sop: SopRead, member: MemberRead): SopRead {
    const { version: currentVersion, archived } = getRecord(versions, sop.id);
    const acknowledgedAt = acknowledgementTimes.get(getAcknowledgementKey(sop, member)) ?? null;
    return { ...sop, currentVersion, archived, acknowledgedAt };
  }

  function acknowledgeSop(sop: SopRead, member: MemberRead): SopRead {
    acknowledgementTimes.set(getAcknowledgementKey(sop, member), new Date().toISOString());
    return describeSop(sop, member);
  }

  function publishVersion(
    body: SopWrite,
    member: MemberRead,
    id = `sop-${versions.length + 1}`,
  ): SopRead {
    const version = listVersions(id).length + 1;
    const sop: SopRead = {
      id,
      venueId: state.venue.id,
      departmentId: body.departmentId ?? null,
      title: body.title,
      steps: body.steps.map(({ text, photoId = null }, index) => ({
        order: index + 1,
        text,
        photoId,
        photoUri: null,
      })),
      changeNote: body.changeNote ?? '',
      version,
      currentVersion: version,
      archived: false,
      updatedBy: member.id,
      updatedByName: member.displayName,
      updatedAt: new Date().toISOString(),
      acknowledgedAt: null,
    };
    versions.unshift(sop);
    return acknowledgeSop(sop, member);
  }

  INITIAL_SOPS.forEach((body) => publishVersion(body, getMemberByRole(state, 'manager')));

  return {
    listSops: ({ member }) =>
      versions
        .map((sop) => describeSop(sop, member))
        .filter((sop) => sop.version === sop.currentVersion),
    createSop: ({ body, member }) =>
      findRecord(versions, body.id) ?? publishVersion(body, member, body.id),
    getSop: ({ path, member }) => describeSop(getRecord(versions, path.sop_id), member),
    updateSop: ({ path, body, member }) => publishVersion(body, member, path.sop_id),
    setSopArchived: ({ path, body, member }) =>
      describeSop(Object.assign(getRecord(versions, path.sop_id), body), member),
    listSopVersions: ({ path }) => listVersions(path.sop_id),
    getSopVersion: ({ path, member }) => describeSop(getVersion(path.sop_id, path.version), member),
    acknowledgeSopVersion: ({ path, member }) =>
      acknowledgeSop(getVersion(path.sop_id, path.version), member),
    listSopReaders({ path }) {
      const sop = getRecord(versions, path.sop_id);
      return state.members
        .filter(
          ({ departmentIds }) => !sop.departmentId || departmentIds.includes(sop.departmentId),
        )
        .map((member) => ({
          memberId: member.id,
          displayName: member.displayName,
          acknowledgedAt: describeSop(sop, member).acknowledgedAt,
        }));
    },
  };
}
