import { useLocalSearchParams } from 'expo-router';

import { MemberWeekScreen } from './MemberWeekScreen';

export function MemberTimesheetScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return <MemberWeekScreen memberId={memberId} />;
}
