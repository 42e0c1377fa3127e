import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that a form creates. A retry repeats it, so a lost reply adds no copy. */
export function useRecordId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}
