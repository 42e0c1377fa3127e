import { onlineManager } from '@tanstack/react-query';
import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import { showErrorToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { signOut, useSessionStore } from '@/store/session';

import { createClientError, toApiError } from './ApiError';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** The identity that a request acts under. */
interface Credentials {
  token: string;
  venueId?: string | null;
  /** With a manager's token: the retired kiosk that the request was recorded on. */
  retiredKioskId?: string;
  memberId?: string;
  pin?: string;
}

export function createAuthHeaders(credentials: Credentials): Record<string, string> {
  const { token, venueId, retiredKioskId, memberId, pin } = credentials;
  return {
    Authorization: `Bearer ${token}`,
    ...(venueId && { 'X-Venue-Id': venueId }),
    ...(retiredKioskId && { 'X-Kiosk-Id': retiredKioskId }),
    ...(memberId && pin && { 'X-Member-Id': memberId, 'X-Member-Pin': pin }),
  };
}

/** Returns the headers of the current session, for requests that bypass axios, such as images. */
export function getSessionHeaders(): Record<string, string> {
  const { token, activeVenueId, kiosk, kioskUnlock } = useSessionStore.getState();
  if (!token) return {};
  return createAuthHeaders({
    token,
    venueId: kiosk?.venue.id ?? activeVenueId,
    memberId: kioskUnlock?.member.id,
    pin: kioskUnlock?.pin,
  });
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!onlineManager.isOnline()) throw createClientError('OFFLINE');
  // A caller that passes its own token, such as the write queue, passes every identity header.
  if (!config.headers.has('Authorization')) config.headers.set(getSessionHeaders(), false);
  return config;
}

/** A Wi-Fi login page answers every request with status 200. */
function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers['content-type']);
  const isJsonExpected = response.config.responseType === 'json' && response.status === 200;
  if (contentType.includes('text/html') || (isJsonExpected && !contentType.includes('json'))) {
    throw createClientError('UNREACHABLE');
  }
  return response;
}

function handleRequestError(error: unknown): never {
  const apiError = toApiError(error);
  const sentAuthorization = isAxiosError(error) && error.config?.headers.Authorization;
  // A late 401 for an earlier token must not end the current session.
  const isCurrentToken =
    sentAuthorization && sentAuthorization === getSessionHeaders().Authorization;
  if (apiError.code === 'UNAUTHENTICATED' && isCurrentToken) {
    const isKiosk = useSessionStore.getState().kiosk !== null;
    showErrorToast(isKiosk ? i18n.t('sync:kioskRevoked') : apiError.message);
    signOut();
  }
  throw apiError;
}

/** Points the generated client at `apiUrl`. Without `adapter`, axios uses the network. */
export function configureHttpClient(apiUrl: string, adapter?: AxiosAdapter): void {
  const httpClient = axios.create({
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  httpClient.interceptors.request.use(prepareRequest);
  httpClient.interceptors.response.use(rejectForeignResponse, handleRequestError);
  client.setConfig({ axios: httpClient, baseURL: apiUrl });
}
