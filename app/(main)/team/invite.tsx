export { InviteScreen as default } from '@/features/team/InviteScreen';
