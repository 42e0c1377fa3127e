import { defineScenes } from '../support';

defineScenes('more', [
  { name: 'manager', role: 'manager', path: '/more' },
  { name: 'staff', role: 'staff', path: '/more' },
]);
