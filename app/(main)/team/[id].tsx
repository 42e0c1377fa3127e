export { MemberScreen as default } from '@/features/team/MemberScreen';
