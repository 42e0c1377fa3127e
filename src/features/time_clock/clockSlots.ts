import { type ComponentType, createContext } from 'react';

/** Content from features that the clock must not import. The main layout provides it. */
interface ClockSlots {
  /** Drawn in the clock-out confirmation. */
  ClockOutReminders?: ComponentType;
  /** Drawn on the Clock screen while the member is on the clock. */
  HandoverNotes?: ComponentType;
}

export const ClockSlotsContext = createContext<ClockSlots>({});
