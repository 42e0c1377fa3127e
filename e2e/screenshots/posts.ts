import { listPosts } from '@/api/generated';

import { defineScenes, type TestMember } from '../support';

function findPostPath(title: string) {
  return async ({ client }: TestMember) => {
    const { data } = await listPosts({ client });
    return `/noticeboard/${data.items.find((post) => post.title === title)?.id}`;
  };
}

defineScenes('posts', [
  { name: 'board', role: 'staff', path: '/noticeboard' },
  { name: 'announcement', role: 'manager', path: findPostPath('Wedding on Saturday') },
  {
    name: 'readers',
    role: 'manager',
    path: findPostPath('Wedding on Saturday'),
    prepare: (page) => page.getByRole('button', { name: /Read by/ }).click(),
  },
  { name: 'open-fault', role: 'manager', path: findPostPath('Dishwasher is leaking') },
  { name: 'fixed-fault', role: 'staff', path: findPostPath('Ice machine is rattling') },
  { name: 'new-announcement', role: 'manager', path: '/noticeboard/new' },
  {
    name: 'new-fault-invalid',
    role: 'staff',
    path: '/noticeboard/new',
    prepare: (page) => page.getByRole('button', { name: 'Report fault' }).click(),
  },
  { name: 'new-handover', role: 'staff', path: '/noticeboard/new?kind=handover' },
  {
    name: 'handover-at-clock-in',
    role: 'staff',
    path: '/clock',
    prepare: (page) => page.getByRole('button', { name: 'Got it' }).scrollIntoViewIfNeeded(),
  },
  { name: 'removed', role: 'staff', path: '/noticeboard/00000000-0000-4000-8000-000000000000' },
  { name: 'empty', role: 'staff', path: '/noticeboard', state: 'empty' },
  { name: 'loading', role: 'staff', path: '/noticeboard', state: 'loading' },
  { name: 'error', role: 'staff', path: '/noticeboard', state: 'error' },
  { name: 'offline', role: 'manager', path: '/noticeboard', state: 'offline' },
]);
