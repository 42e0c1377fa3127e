export { MemberTimesheetScreen as default } from '@/features/timesheets/MemberTimesheetScreen';
