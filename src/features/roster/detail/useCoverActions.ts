import { useTranslation } from 'react-i18next';

import {
  claimShift,
  endShiftOffer,
  offerShift,
  type ShiftCover,
  type ShiftRead,
  withdrawShiftClaim,
} from '@/api/generated';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import type { ButtonProps, ButtonVariant } from '@/components/Button';
import { showSuccessToast } from '@/components/toast';
import { useNow } from '@/lib/useNow';
import { useActiveVenue } from '@/store/activeVenue';

import { useRosterLookups } from '../useRosterLookups';
import { type CoverState, getCoverState } from './coverState';

type RequestOptions = { path: { shift_id: string }; throwOnError: true };

const REQUESTS = {
  offer: (options: RequestOptions) => offerShift({ ...options, body: {} }),
  withdrawOffer: endShiftOffer,
  cancelSwap: endShiftOffer,
  decline: endShiftOffer,
  accept: claimShift,
  claim: claimShift,
  withdrawClaim: withdrawShiftClaim,
};

type CoverAction = keyof typeof REQUESTS;

/** Returns what to tell the user about the shift's cover, and what they can do about it. */
export function useCoverActions(
  shift: ShiftRead,
  cover: ShiftCover | undefined,
  onProposeSwap: () => void,
): { message: string | null; buttons: ButtonProps[] } {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const { getMemberName } = useRosterLookups();
  const state = getCoverState(shift, cover, member, useNow());

  const mutation = useApiMutation({
    async mutationFn(action: CoverAction) {
      await REQUESTS[action]({
        path: { shift_id: (cover?.shift ?? shift).id },
        throwOnError: true,
      });
    },
    onSuccess: (_data, action) => showSuccessToast(t(`cover.done.${action}`)),
    // Also after a refusal, which usually means that somebody else acted first.
    onSettled: () => invalidateTopics(['roster', 'approvals']),
  });

  function buildButton(action: CoverAction, variant: ButtonVariant): ButtonProps {
    return {
      label: t(`cover.actions.${action}`),
      variant,
      isLoading: mutation.isPending && mutation.variables === action,
      onPress: () => mutation.mutate(action),
    };
  }

  if (state === null) return { message: null, buttons: [] };

  const endOfferButton = buildButton(
    cover?.swapShift ? 'cancelSwap' : 'withdrawOffer',
    'secondary',
  );
  const buttonsByState: Partial<Record<CoverState, ButtonProps[]>> = {
    canOffer: [
      buildButton('offer', 'secondary'),
      { label: t('cover.actions.swap'), variant: 'secondary', onPress: onProposeSwap },
    ],
    offered: [endOfferButton],
    swapProposed: [endOfferButton],
    offerAccepted: [endOfferButton],
    swapReceived: [buildButton('decline', 'secondary'), buildButton('accept', 'primary')],
    canClaim: [buildButton('claim', 'primary')],
    claimed: [buildButton('withdrawClaim', 'secondary')],
  };
  const names = {
    offeringMember: getMemberName(cover?.shift.memberId ?? null),
    receivingMember: getMemberName(cover?.claimantId ?? cover?.swapShift?.memberId ?? null),
  };
  return {
    message: state === 'canOffer' ? null : t(`cover.messages.${state}`, names),
    buttons: buttonsByState[state] ?? [],
  };
}
