import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/shell/AppProviders';
import type { AppServices } from '@/shell/AppServices';

const routeContext = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
