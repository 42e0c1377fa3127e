export { MainLayout as default } from '@/shell/MainLayout';

// A deep link opens above the tabs, so Back always has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
