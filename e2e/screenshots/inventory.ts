import type { Page } from '@playwright/test';

import { listItems, listStockCounts } from '@/api/generated';

import { defineScenes, pressButton, pressButtons, type TestMember } from '../support';

const PASTED_ROWS = [
  'Item\tUnit\tCost per unit\tPar level\tOn hand\tStorage area\tShelf life',
  'Smoked paprika\tg\t£0.016\t500\t750\tDry store\t1 year',
  'Elderflower cordial\tlitres\t\t4\t\tBar',
  'Lemons\teach\t£0.25\t80\t\tWalk-in',
].join('\n');

async function getItemPath({ client }: TestMember): Promise<string> {
  const { data: items } = await listItems({ client });
  return `/items/${items.find(({ name }) => name === 'Salmon fillet')?.id}`;
}

async function getCountPath({ client }: TestMember): Promise<string> {
  return `/stock-counts/${(await listStockCounts({ client })).data.items[0]?.id}`;
}

function previewRows(text: string) {
  return async (page: Page) => {
    await page.getByLabel('Or paste rows').fill(text);
    await pressButton(page, 'Preview import');
  };
}

defineScenes('inventory', [
  { name: 'stock', role: 'manager', path: '/stock' },
  { name: 'stock-low-staff', role: 'staff', path: '/stock?filter=low' },
  { name: 'stock-menu', role: 'manager', path: '/stock', prepare: pressButtons('Add and manage') },
  { name: 'item', role: 'manager', path: getItemPath },
  {
    name: 'item-movement',
    role: 'manager',
    path: getItemPath,
    prepare: (page) =>
      page
        .getByRole('button', { name: /Waste ·/ })
        .first()
        .click(),
  },
  { name: 'item-edit', role: 'manager', path: getItemPath, prepare: pressButtons('Edit item') },
  {
    name: 'item-offline',
    role: 'staff',
    path: '/stock?filter=low',
    state: 'offline',
    prepare: pressButtons('Prosecco'),
  },
  { name: 'item-new', role: 'manager', path: '/items/new' },
  { name: 'receive-start', role: 'supervisor', path: '/deliveries/new' },
  {
    name: 'receive',
    role: 'manager',
    path: '/deliveries/new',
    async prepare(page) {
      await pressButton(page, 'Whole milk');
      await page.getByLabel('Quantity of Whole milk').fill('36');
      await pressButton(page, 'Double cream');
      await page.getByLabel('Quantity of Double cream').fill('4');
    },
  },
  { name: 'order-list', role: 'manager', path: '/order-list' },
  { name: 'counts', role: 'supervisor', path: '/stock-counts' },
  {
    name: 'count',
    role: 'supervisor',
    path: '/stock-counts/new?area=Dairy fridge',
    async prepare(page) {
      await page.getByLabel('Crème fraîche').click();
      await page.keyboard.type('2,5\n9\n410\n');
    },
  },
  {
    name: 'count-partial',
    role: 'supervisor',
    path: '/stock-counts/new?area=Freezer',
    async prepare(page) {
      await page.getByRole('textbox').first().fill('3');
      await pressButton(page, 'Finish count');
    },
  },
  { name: 'variance', role: 'supervisor', path: getCountPath },
  { name: 'import', role: 'manager', path: '/items/import' },
  {
    name: 'import-preview',
    role: 'manager',
    path: '/items/import',
    prepare: previewRows(PASTED_ROWS),
  },
  {
    name: 'import-problems',
    role: 'manager',
    path: '/items/import',
    prepare: previewRows('Item;Unit;Cost\nSaffron;g;1,250\nSemolina;sack;ask\nCapers;kg;7'),
  },
  {
    name: 'import-refused',
    role: 'manager',
    path: '/items/import',
    prepare: previewRows('Saffron, g, 1.25'),
  },
  { name: 'archived-empty', role: 'manager', path: '/items/archived' },
  { name: 'stock-empty', role: 'owner', path: '/stock', state: 'empty' },
  { name: 'stock-loading', role: 'manager', path: '/stock', state: 'loading' },
  { name: 'stock-error', role: 'manager', path: '/stock', state: 'error' },
  { name: 'count-empty-area', role: 'supervisor', path: '/stock-counts/new?area=Old cellar' },
  { name: 'count-no-permission', role: 'staff', path: '/stock-counts' },
]);
