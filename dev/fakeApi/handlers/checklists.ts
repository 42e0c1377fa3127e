import type { ChecklistOutcome, ChecklistRunRead, ChecklistTemplateRead } from '@/api/generated';
import { findAnswer, listIncompleteItems } from '@/features/checklists/itemRules';
import {
  applyAnswer,
  applySubmission,
  buildOnDemandRun,
  getRunStatus,
} from '@/features/checklists/runRules';
import { addDays, getWeekday, toInstant, toLocalDate } from '@/lib/dates';

import type { FakeState } from '../state';
import { findRecord, getRecord, type Handlers, Refusal } from '../types';
import { buildTemplate, createTemplates } from './checklistFixtures';

const OUTCOME_PREDICATES: Record<ChecklistOutcome, (run: ChecklistRunRead) => boolean> = {
  done: (run) => run.completedAt !== null,
  late: (run) => run.isCompletedLate,
  not_done: (run) => getRunStatus(run, Date.now()) === 'overdue',
  flagged: (run) => run.hasOutOfRangeAnswer,
};

function isDueOn({ schedule, active }: ChecklistTemplateRead, date: string): boolean {
  const { kind, days } = schedule;
  return active && (kind === 'daily' || days.includes(getWeekday(date)) || schedule.date === date);
}

export function createChecklistsHandlers(state: FakeState): Handlers<'checklists'> {
  const templates = createTemplates();
  const runsById = new Map<string, ChecklistRunRead>();
  const getToday = () => toLocalDate(Date.now(), state.venue.timezone);

  function saveRun(run: ChecklistRunRead): ChecklistRunRead {
    runsById.set(run.id, run);
    return run;
  }

  /** Generates one run a day for each scheduled template, for today and tomorrow. */
  function listRuns(): ChecklistRunRead[] {
    const { timezone } = state.venue;
    for (const date of [getToday(), addDays(getToday(), 1)]) {
      for (const template of templates) {
        const id = `${template.id}-${date}`;
        if (!template.dueTime || !isDueOn(template, date) || runsById.has(id)) continue;
        const dueAt = toInstant(date, template.dueTime, timezone);
        saveRun({ ...buildOnDemandRun(template, { id, deviceAt: dueAt }, timezone), dueAt });
      }
    }
    return [...runsById.values()];
  }

  function listHistory(templateId?: string | null, outcome?: ChecklistOutcome | null) {
    const predicates = outcome ? [OUTCOME_PREDICATES[outcome]] : Object.values(OUTCOME_PREDICATES);
    return listRuns()
      .filter((run) => !templateId || run.templateId === templateId)
      .filter((run) => predicates.some((predicate) => predicate(run)));
  }

  return {
    listChecklistPresets: () =>
      createTemplates().map(({ id, name, schedule, dueTime, extraDueTimes, items }) => ({
        ...{ name, schedule, dueTime, extraDueTimes, items },
        key: id,
        description: items.map(({ label }) => label).join(', '),
      })),
    listChecklistTemplates: () => templates,
    createChecklistTemplate({ body }) {
      const existingTemplate = findRecord(templates, body.id);
      if (existingTemplate) return existingTemplate;
      const template = buildTemplate(body.id ?? `template-${templates.length}`, body);
      templates.push(template);
      return template;
    },
    updateChecklistTemplate: ({ path, body }) =>
      Object.assign(getRecord(templates, path.template_id), buildTemplate(path.template_id, body)),
    listChecklistRuns: ({ query }) =>
      listRuns().filter(({ date }) => date === (query.date ?? getToday())),
    openChecklistRun: ({ path }) => getRecord(listRuns(), path.run_id),
    startChecklistRun: ({ body }) =>
      runsById.get(body.id) ??
      saveRun(buildOnDemandRun(getRecord(templates, body.templateId), body, state.venue.timezone)),
    createChecklistAnswer: ({ path, body, member }) =>
      saveRun(applyAnswer(getRecord(listRuns(), path.run_id), body, member)),
    submitChecklistRun({ path, body, member }) {
      const run = getRecord(listRuns(), path.run_id);
      const item = listIncompleteItems(run).find(({ required }) => required);
      if (item) throw new Refusal('RUN_INCOMPLETE', `Still to do: ${item.label}.`);
      return saveRun(applySubmission(run, body.deviceAt, member));
    },
    listChecklistHistory: ({ query }) => ({
      items: listHistory(query.templateId, query.outcome),
      nextCursor: null,
    }),
    getChecklistHistoryTotals: ({ query: { templateId } }) => ({
      runCount: listHistory(templateId).length,
      doneCount: listHistory(templateId, 'done').length,
      lateCount: listHistory(templateId, 'late').length,
      notDoneCount: listHistory(templateId, 'not_done').length,
      flaggedCount: listHistory(templateId, 'flagged').length,
    }),
    listChecklistReadings({ path }) {
      const template = getRecord(templates, path.template_id);
      const item = getRecord(template.items, path.item_id);
      return listRuns().flatMap((run) => {
        const answer = run.templateId === template.id ? findAnswer(run, item.id) : undefined;
        if (typeof answer?.value !== 'number') return [];
        return [{ ...item, ...answer, value: answer.value, runId: run.id, runName: run.name }];
      });
    },
  };
}
