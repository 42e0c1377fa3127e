import type {
  ChecklistItemInput,
  ChecklistItemOutput,
  ChecklistTemplateRead,
  ChecklistTemplateWrite,
} from '@/api/generated';

import { KITCHEN_ID, VENUE_ID } from '../state';

function buildItem(item: ChecklistItemInput, index: number): ChecklistItemOutput {
  return { id: `item-${index}`, min: null, max: null, unit: '', required: true, ...item };
}

export function buildTemplate(id: string, body: ChecklistTemplateWrite): ChecklistTemplateRead {
  const { kind, days = [], date = null } = body.schedule;
  return {
    sopId: null,
    dueTime: null,
    venueId: VENUE_ID,
    extraDueTimes: [],
    active: true,
    ...body,
    id,
    schedule: { kind, days: kind === 'weekly' ? days : [], date: kind === 'once' ? date : null },
    items: body.items.map(buildItem),
  };
}

/** A daily template's run of 12 January 2027 has the id `fridges-2027-01-12`. */
export function createTemplates(): ChecklistTemplateRead[] {
  const daily = { departmentId: KITCHEN_ID, schedule: { kind: 'daily' } } as const;
  return [
    buildTemplate('fridges', {
      ...daily,
      name: 'Morning fridge check',
      dueTime: '10:00',
      items: [
        { kind: 'number', label: 'Walk-in fridge', min: 0, max: 5, unit: '°C' },
        { kind: 'tick', label: 'Door seals clean' },
      ],
    }),
    buildTemplate('closing', {
      ...daily,
      name: 'Kitchen closing',
      dueTime: '23:00',
      items: [{ kind: 'photo', label: 'Clean pass' }],
    }),
    buildTemplate('delivery', {
      departmentId: KITCHEN_ID,
      name: 'Delivery check',
      schedule: { kind: 'on_demand' },
      items: [{ kind: 'text', label: 'Supplier' }],
    }),
  ];
}
