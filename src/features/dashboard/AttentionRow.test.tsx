import { screen } from '@testing-library/react-native';

import type { ChecklistRunSummary } from '@/api/generated';
import { renderApp } from '@dev/testing/renderApp';

import { AttentionRow } from './AttentionRow';

it('names the room of an overdue checklist', async () => {
  const run = {
    id: 'run-214',
    name: 'Room turnover',
    subject: '214',
    dueAt: '2027-01-12T08:00:00Z',
    itemCount: 8,
    completedItemCount: 3,
  } as ChecklistRunSummary;

  await renderApp({
    component: () => <AttentionRow entry={{ id: run.id, kind: 'overdueRun', run }} />,
  });

  expect(await screen.findByText('Overdue · Room turnover · 214')).toBeOnTheScreen();
});
