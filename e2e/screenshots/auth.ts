import type { Page } from '@playwright/test';

import { defineScenes, submitSignUp } from '../support';

async function signUp(page: Page) {
  await submitSignUp(page, 'Nadia Rahman');
  await page.getByText('Hello, Nadia Rahman').waitFor();
}

async function requestReset(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByText('Check your email').waitFor();
}

defineScenes('auth', [
  { name: 'sign-in', role: null, path: '/sign-in' },
  {
    name: 'sign-in-refused',
    role: null,
    path: '/sign-in',
    async prepare(page) {
      await page.getByRole('textbox', { name: 'Email' }).fill('amara@example.com');
      await page.getByLabel('Password', { exact: true }).fill('wrong password');
      await page.getByRole('button', { name: 'Sign in' }).click();
    },
  },
  { name: 'sign-up', role: null, path: '/sign-up' },
  {
    name: 'mailed-code',
    role: null,
    path: '/sign-in',
    prepare: (page) => requestReset(page, 'amara@example.com'),
  },
  { name: 'expired-link', role: null, path: '/magic?token=expired' },
  {
    name: 'new-password',
    role: null,
    path: '/sign-in',
    async prepare(page, { server }) {
      await requestReset(page, 'chen@example.com');
      await server.runTasks();
      const [mail] = await server.listMail('chen@example.com');
      await page.getByLabel('6-digit code').fill(mail?.subject.slice(0, 6) ?? '');
    },
  },
  { name: 'welcome', role: null, path: '/sign-up', prepare: signUp },
  { name: 'venues', role: 'staff', path: '/venues' },
  { name: 'create-venue', role: 'staff', path: '/venues/new' },
  {
    name: 'join-venue',
    role: 'staff',
    path: '/venues/join',
    prepare: (page) => page.getByLabel('Invite code').fill('k7wm3qxd'),
  },
]);
