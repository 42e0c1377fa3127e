import type { SessionStage } from '@/store/session';

export const START_PATH_BY_STAGE: Record<SessionStage, string> = {
  signedOut: '/sign-in',
  passwordRequired: '/new-password',
  venueRequired: '/venues',
  ready: '/',
  kiosk: '/kiosk',
};
