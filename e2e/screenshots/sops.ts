import { listSops } from '@/api/generated';

import { defineScenes, type TestMember } from '../support';
import { denyCamera, failCameraStart } from '../support/camera';

function createSopPath(suffix = '') {
  return async ({ client }: TestMember) => {
    const { data: sops } = await listSops({ client });
    return `/sops/${sops.find(({ title }) => title.startsWith('Fridge'))?.id}${suffix}`;
  };
}

defineScenes('sops', [
  { name: 'library-staff', role: 'staff', path: '/sops' },
  { name: 'library-manager', role: 'manager', path: '/sops' },
  { name: 'library-empty', role: 'owner', path: '/sops', state: 'empty' },
  { name: 'library-loading', role: 'staff', path: '/sops', state: 'loading' },
  { name: 'library-error', role: 'staff', path: '/sops', state: 'error' },
  { name: 'reader', role: 'staff', path: createSopPath() },
  { name: 'reader-offline', role: 'staff', path: createSopPath('?version=1'), state: 'offline' },
  {
    name: 'photo-viewer',
    role: 'staff',
    path: createSopPath(),
    prepare: (page) => page.getByRole('button', { name: 'View photo' }).click(),
  },
  {
    name: 'menu',
    role: 'manager',
    path: createSopPath(),
    prepare: (page) => page.getByRole('button', { name: 'More actions' }).click(),
  },
  { name: 'versions', role: 'manager', path: createSopPath('/versions') },
  { name: 'readers', role: 'manager', path: createSopPath('/readers') },
  { name: 'editor', role: 'manager', path: createSopPath('/edit') },
  {
    name: 'editor-department',
    role: 'manager',
    path: createSopPath('/edit'),
    prepare: (page) => page.getByRole('button', { name: 'Department' }).click(),
  },
  {
    name: 'editor-errors',
    role: 'manager',
    path: '/sops/new',
    prepare: (page) => page.getByRole('button', { name: 'Publish' }).click(),
  },
  {
    name: 'editor-discard',
    role: 'manager',
    path: '/sops',
    async prepare(page) {
      await page.getByRole('button', { name: 'New procedure' }).click();
      await page.getByLabel('Title').fill('Handwashing');
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  {
    name: 'editor-step-removed',
    role: 'manager',
    path: createSopPath('/edit'),
    prepare: (page) => page.getByRole('button', { name: 'Remove step 1' }).click(),
  },
  {
    name: 'camera',
    role: 'manager',
    path: '/sops/new',
    prepare: (page) => page.getByRole('button', { name: 'Take photo' }).click(),
  },
  {
    name: 'camera-denied',
    role: 'manager',
    path: '/sops/new',
    async prepare(page) {
      await denyCamera(page);
      await page.getByRole('button', { name: 'Take photo' }).click();
    },
  },
  {
    name: 'camera-failed',
    role: 'manager',
    path: '/sops/new',
    async prepare(page) {
      await failCameraStart(page);
      await page.getByRole('button', { name: 'Take photo' }).click();
      await page.getByText(/The camera didn't start/).waitFor();
    },
  },
  { name: 'editor-no-permission', role: 'staff', path: '/sops/new' },
]);
