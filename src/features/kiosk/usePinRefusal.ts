import { useEffect } from 'react';

import { toApiError } from '@/api/ApiError';
import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/components/toast';
import { i18n } from '@/i18n';

import { showMemberList } from './kioskStep';

const PIN_REFUSAL_CODES = ['WRONG_PIN', 'PIN_LOCKED', 'PIN_NOT_SET', 'MEMBER_DEACTIVATED'];

/** Ends the PIN session when the server stops accepting its PIN. */
export function usePinRefusal(isUnlocked: boolean): void {
  useEffect(() => {
    if (!isUnlocked) return undefined;
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const { code = '' } = toApiError(event.action.error);
      if (!PIN_REFUSAL_CODES.includes(code)) return;
      showMemberList();
      showErrorToast(i18n.t('kiosk:pin.expired'));
    });
  }, [isUnlocked]);
}
