import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClockState, PunchCreate, PunchRead, PunchType } from '@/api/generated';
import { showErrorToast } from '@/components/toast';
import { useQueuedWrite } from '@/offline/useQueuedWrite';

import { getRefusalCode, STATE_AFTER } from './clockState';

export type PunchActions = ReturnType<typeof usePunchButtons>;

export interface SentPunch {
  type: PunchType;
  status: 'saved' | 'pendingReview' | 'queued';
  at: string;
  /** The server's record, absent while the punch is queued. */
  punch?: PunchRead;
}

interface PunchButtonOptions {
  state: ClockState;
  /** On a kiosk: the member who punches. */
  kioskMember?: { id: string; pin: string; displayName: string };
  onSent(sentPunch: SentPunch): void;
}

/** What the four clock buttons do. The caller renders the dialog that `dialog` names. */
export function usePunchButtons({ state, kioskMember, onSent }: PunchButtonOptions) {
  const { t } = useTranslation('time_clock');
  const submitWrite = useQueuedWrite();
  const [dialog, setDialog] = useState<'clockOut' | 'notClockedIn' | null>(null);
  // `state` lags a tap until its punch is stored, and a second tap may come sooner.
  const storingTypeRef = useRef<PunchType | null>(null);

  // A clock-out on another device closes the confirmation, or the next clock-in would show it.
  const [previousState, setPreviousState] = useState(state);
  if (state !== previousState) {
    setPreviousState(state);
    if (state === 'off') setDialog(null);
  }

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
        detail: kioskMember?.displayName,
      },
      { onStored: finishStoring, kioskMember },
    ).finally(finishStoring);
  }

  async function sendPunch(body: Parameters<typeof queuePunch>[0]) {
    const tappedAt = new Date().toISOString();
    const outcome = await queuePunch(body);
    if (outcome.status === 'refused') return;
    const punch = outcome.status === 'queued' ? undefined : outcome.data;
    onSent({ type: body.type, status: outcome.status, at: punch?.effectiveAt ?? tappedAt, punch });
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
