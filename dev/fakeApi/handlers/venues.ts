import type { FakeState } from '../state';
import { findRecord, getRecord, type Handlers } from '../types';

export function createVenuesHandlers(state: FakeState): Handlers<'venues'> {
  return {
    listMemberships: ({ member }) => [{ venue: state.venue, member }],
    createVenue: ({ body, member }) => ({ venue: Object.assign(state.venue, body), member }),
    listTimeZones: () => [
      { name: 'America/New_York', country: 'United States', currency: 'USD' },
      { name: 'Europe/London', country: 'United Kingdom', currency: 'GBP' },
      { name: 'Europe/Madrid', country: 'Spain', currency: 'EUR' },
    ],
    listCurrencies: () => [
      { code: 'EUR', name: 'Euro' },
      { code: 'GBP', name: 'British Pound' },
      { code: 'USD', name: 'US Dollar' },
    ],
    listDepartments: () => state.departments,
    createDepartment({ body }) {
      const existingDepartment = findRecord(state.departments, body.id);
      if (existingDepartment) return existingDepartment;
      const id = body.id ?? `department-${state.departments.length}`;
      const department = { ...body, id, venueId: state.venue.id, archived: false };
      state.departments.push(department);
      return department;
    },
    updateDepartment: ({ path, body }) =>
      Object.assign(getRecord(state.departments, path.department_id), body),
  };
}
