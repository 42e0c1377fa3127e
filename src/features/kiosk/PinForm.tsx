import { useState } from 'react';

import { createAuthHeaders } from '@/api/httpClient';
import { useApiMutation } from '@/api/useApiMutation';
import { PIN_LENGTH, PinKeypad } from '@/components/PinKeypad';
import { playHaptic } from '@/lib/haptics';
import { useSessionStore } from '@/store/session';

interface PinFormProps {
  memberId: string;
  /** `headers` authenticate a request as the member. A rejection is shown above the keypad. */
  onSubmit(pin: string, headers: Record<string, string>): Promise<void>;
}

/** A keypad that submits on the last digit. */
export function PinForm({ memberId, onSubmit }: PinFormProps) {
  const token = useSessionStore((state) => state.token ?? '');
  const [pin, setPin] = useState('');
  const mutation = useApiMutation({
    mutationFn: (enteredPin: string) =>
      onSubmit(enteredPin, createAuthHeaders({ token, memberId, pin: enteredPin })),
    handledErrorCodes: 'all',
    // The mutation cache would otherwise keep the PIN in memory.
    gcTime: 0,
    onError() {
      playHaptic('error');
      setPin('');
    },
  });

  function handleChange(value: string) {
    setPin(value);
    if (value.length === PIN_LENGTH) mutation.mutate(value);
  }

  return (
    <PinKeypad
      value={pin}
      onChange={handleChange}
      error={mutation.error?.message}
      isDisabled={mutation.isPending}
    />
  );
}
