import { useTranslation } from 'react-i18next';

import type { ChecklistAnswerRead } from '@/api/generated';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { Run } from '../runRules';

/** Returns a function that gives "Amara Okafor, 09:08", naming any day but the run's own. */
export function useAnswerAuthor(run: Run) {
  const { t } = useTranslation('checklists');
  const { formatTimeOrDateTime } = useVenueFormat();

  return function describeAuthor({ memberName, effectiveAt, isSyncedLate }: ChecklistAnswerRead) {
    const key = isSyncedLate ? 'answer.authorSyncedLate' : 'answer.author';
    return t(key, { name: memberName, time: formatTimeOrDateTime(effectiveAt, run.date) });
  };
}
