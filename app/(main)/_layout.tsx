export { VenueLayout as default } from '@/shell/VenueLayout';

// A deep link opens above the tabs, so Back always has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
