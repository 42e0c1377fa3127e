import type { Role } from '@/api/generated';

import { renderApp } from './renderApp';

export function renderSettings(role: Role) {
  return renderApp({ role, path: '/settings' });
}
