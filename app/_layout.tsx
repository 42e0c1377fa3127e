export { AppStack as default } from '@/shell/AppStack';
export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
