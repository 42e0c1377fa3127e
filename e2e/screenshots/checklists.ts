import type { Page } from '@playwright/test';

import { listChecklistRuns, listChecklistTemplates } from '@/api/generated';

import { defineScenes, pressButtons, type TestMember } from '../support';
import { denyCamera } from '../support/camera';

const FRIDGE_CHECK = 'Fridge temperatures';

function getRunPath(name: string, isDone: boolean) {
  return async ({ client }: TestMember) => {
    const { data: runs } = await listChecklistRuns({ client });
    const run = runs.find(
      (candidate) => candidate.name === name && (candidate.status === 'done') === isDone,
    );
    return `/runs/${run?.id}`;
  };
}

async function getFridgeTemplate({ client }: TestMember) {
  const { data: templates } = await listChecklistTemplates({ client });
  return templates.find(({ name }) => name === FRIDGE_CHECK);
}

async function getEditorPath(member: TestMember) {
  return `/templates/${(await getFridgeTemplate(member))?.id}`;
}

async function getTrendPath(member: TestMember) {
  const template = await getFridgeTemplate(member);
  const item = template?.items.find(({ label }) => label === 'Walk-in fridge');
  return `/templates/trend?templateId=${template?.id}&itemId=${item?.id}`;
}

async function enterWarmReading(page: Page) {
  await page.getByRole('checkbox', { name: 'Door seals clean' }).click();
  for (const [name, text] of Object.entries({ 'Prep fridge': '3', Freezer: '-20' })) {
    await page.getByRole('textbox', { name }).fill(text);
    await page.getByRole('button', { name: 'Save reading' }).click();
  }
  await page.getByRole('textbox', { name: 'Walk-in fridge' }).fill('8');
}

defineScenes('checklists', [
  { name: 'today-staff', role: 'staff', path: '/checklists' },
  { name: 'today-manager', role: 'manager', path: '/checklists' },
  { name: 'run-open', role: 'staff', path: getRunPath('Kitchen closing', false) },
  { name: 'run-overdue', role: 'manager', path: getRunPath('Trolleys and linen', false) },
  { name: 'run-done', role: 'manager', path: getRunPath(FRIDGE_CHECK, true) },
  {
    name: 'run-out-of-range',
    role: 'staff',
    path: getRunPath(FRIDGE_CHECK, false),
    prepare: enterWarmReading,
  },
  {
    name: 'run-on-demand',
    role: 'staff',
    path: '/checklists',
    state: 'offline',
    prepare: pressButtons('Delivery check 6 items'),
  },
  {
    name: 'run-camera-denied',
    role: 'staff',
    path: '/checklists',
    async prepare(page) {
      await denyCamera(page);
      await pressButtons('Delivery check 6 items')(page);
      await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'history', role: 'manager', path: '/checklists?segment=history' },
  {
    name: 'history-rooms',
    role: 'manager',
    path: '/checklists?segment=history',
    prepare: pressButtons(/^Checklist/, /^Room turnover$/),
  },
  {
    name: 'export',
    role: 'manager',
    path: '/checklists?segment=history',
    prepare: pressButtons('Export'),
  },
  { name: 'trend', role: 'manager', path: getTrendPath },
  { name: 'templates', role: 'manager', path: '/checklists?segment=templates' },
  { name: 'presets', role: 'manager', path: '/templates/new' },
  { name: 'editor', role: 'manager', path: getEditorPath },
  {
    name: 'editor-items',
    role: 'manager',
    path: getEditorPath,
    prepare: (page) => page.getByText('In use', { exact: true }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'editor-long-items',
    role: 'manager',
    path: '/checklists?segment=templates',
    async prepare(page) {
      await page.getByRole('button', { name: /^Kitchen closing/ }).click();
      await page.getByText('Out-of-date food thrown out and logged').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'item-sheet',
    role: 'manager',
    path: getEditorPath,
    prepare: pressButtons('Edit Freezer'),
  },
  { name: 'today-empty', role: 'owner', path: '/checklists', state: 'empty' },
  { name: 'history-empty', role: 'owner', path: '/checklists?segment=history', state: 'empty' },
  { name: 'today-loading', role: 'staff', path: '/checklists', state: 'loading' },
  { name: 'today-error', role: 'staff', path: '/checklists', state: 'error' },
  { name: 'editor-no-permission', role: 'staff', path: '/templates/new' },
]);
