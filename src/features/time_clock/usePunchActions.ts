import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchCreate, PunchType } from '@/api/generated';
import { showErrorToast, showSuccessToast } from '@/components/toast';
import { useQueuedWrite } from '@/offline/useQueuedWrite';
import { useVenueFormat } from '@/store/useVenueFormat';

import { getRefusalCode, STATE_AFTER } from './clockState';
import type { Clock } from './useClock';

export type PunchActions = ReturnType<typeof usePunchActions>;

/** What the four clock buttons do. Render `ClockOutDialogs` with the result. */
export function usePunchActions({ state }: Clock) {
  const { t } = useTranslation('time_clock');
  const { formatTime } = useVenueFormat();
  const submitWrite = useQueuedWrite();
  const [dialog, setDialog] = useState<'clockOut' | 'notClockedIn' | null>(null);
  // `state` lags a tap until its punch is stored, and a second tap may come sooner.
  const storingTypeRef = useRef<PunchType | null>(null);

  function queuePunch(body: Pick<PunchCreate, 'type' | 'clockedInElsewhere'>) {
    storingTypeRef.current = body.type;
    const finishStoring = () => {
      if (storingTypeRef.current === body.type) storingTypeRef.current = null;
    };
    return submitWrite(
      {
        operation: 'createPunch',
        body,
        topics: ['time_clock', 'timesheets', 'approvals'],
        title: t(`punches.${body.type}`),
      },
      { onStored: finishStoring },
    ).finally(finishStoring);
  }

  async function sendPunch(body: Parameters<typeof queuePunch>[0]) {
    const tappedAt = new Date();
    const outcome = await queuePunch(body);
    if (outcome.status === 'refused') return;
    const time = formatTime(outcome.status === 'queued' ? tappedAt : outcome.data.effectiveAt);
    showSuccessToast(t(`outcomes.${outcome.status}`, { punch: t(`punches.${body.type}`), time }));
  }

  function pressButton(type: PunchType) {
    const currentState = storingTypeRef.current ? STATE_AFTER[storingTypeRef.current] : state;
    const refusalCode = getRefusalCode(currentState, type);
    if (type === 'out') setDialog(currentState === 'off' ? 'notClockedIn' : 'clockOut');
    else if (refusalCode) showErrorToast(t(`refusals.${refusalCode}`));
    else void sendPunch({ type });
  }

  function confirmClockOut() {
    if (storingTypeRef.current === 'out') return;
    setDialog(null);
    if (state === 'on_break') void queuePunch({ type: 'break_end' });
    void sendPunch({ type: 'out', clockedInElsewhere: dialog === 'notClockedIn' });
  }

  return { dialog, pressButton, confirmClockOut, closeDialog: () => setDialog(null) };
}
