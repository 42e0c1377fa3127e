import { defineScenes } from '../support';

defineScenes('more', [
  { name: 'manager', role: 'manager', path: '/more' },
  {
    name: 'manager-scrolled',
    role: 'manager',
    path: '/more',
    prepare: (page) => page.getByRole('button', { name: 'Settings' }).scrollIntoViewIfNeeded(),
  },
  { name: 'staff', role: 'staff', path: '/more' },
]);
