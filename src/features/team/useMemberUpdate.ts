import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { type MemberUpdate, updateMember } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';

interface MemberUpdateOptions<Fields extends FieldValues> {
  successMessage: string;
  form?: Pick<UseFormReturn<Fields>, 'getValues' | 'setError'>;
  onSuccess?: () => void;
}

export function useMemberUpdate<Fields extends FieldValues>(
  memberId: string,
  options: MemberUpdateOptions<Fields>,
) {
  return useApiMutation({
    mutationFn: (body: MemberUpdate) => updateMember({ path: { member_id: memberId }, body }),
    topics: ['team', 'venues', 'roster', 'timesheets'],
    ...options,
  });
}
