import {
  type ApprovalKind,
  decidePunchRequest,
  decideRosterRequest,
  decideWasteRequest,
} from '@/api/generated';
import type { Topic } from '@/api/topics';
import type { IconName } from '@/components/Icon';

interface RequestKind {
  icon: IconName;
  /** The route of the feature that raised the request. */
  sendDecision: typeof decidePunchRequest;
  /** What a decision changes, besides the request. */
  topics: Topic[];
}

type Route = Omit<RequestKind, 'icon'>;

const PUNCH: Route = { sendDecision: decidePunchRequest, topics: ['time_clock', 'timesheets'] };
const ROSTER: Route = { sendDecision: decideRosterRequest, topics: ['roster'] };
const WASTE: Route = { sendDecision: decideWasteRequest, topics: ['waste', 'inventory'] };

export const REQUEST_KINDS: Record<ApprovalKind, RequestKind> = {
  early_clock_in: { ...PUNCH, icon: 'alarm-outline' },
  punch_correction: { ...PUNCH, icon: 'create-outline' },
  late_punch: { ...PUNCH, icon: 'time-outline' },
  waste_above_stock: { ...WASTE, icon: 'trash-outline' },
  time_off: { ...ROSTER, icon: 'sunny-outline' },
  shift_claim: { ...ROSTER, icon: 'hand-right-outline' },
  shift_swap: { ...ROSTER, icon: 'swap-horizontal-outline' },
};
