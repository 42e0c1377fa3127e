import { useTranslation } from 'react-i18next';

import type { ChecklistRunStatus } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { Run } from '../runRules';

export function RunBanner({ run, status }: { run: Run; status: ChecklistRunStatus }) {
  const { t } = useTranslation('checklists');
  const due = useVenueFormat().formatTimeOrDateTime(run.dueAt);

  if (status === 'overdue') {
    const message = t(run.isMissed ? 'run.missedBanner' : 'run.overdueBanner');
    return <Banner tone="danger" icon="alarm-outline" message={message} />;
  }
  if (status !== 'done') return null;
  return run.isCompletedLate ? (
    <Banner tone="warning" icon="time-outline" message={t('run.lateBanner', { due })} />
  ) : (
    <Banner tone="success" icon="checkmark-circle" message={t('run.doneBanner', { due })} />
  );
}
