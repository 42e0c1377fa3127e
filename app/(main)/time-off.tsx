export { TimeOffScreen as default } from '@/features/roster/absences/TimeOffScreen';
