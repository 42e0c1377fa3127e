import { type OperationName, operationRoutes } from '@/api/generated/operations.gen';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Refusal } from './types';

export interface ParsedRequest {
  operation: OperationName;
  body: unknown;
  path: Record<string, string>;
  query: Record<string, unknown>;
  headers: Record<string, string | undefined>;
}

const BOOLEANS: Record<string, boolean> = { true: true, false: false };

// Fixed segments come first, so that /shifts/publish is not read as /shifts/{shift_id}.
const ROUTES = Object.entries(operationRoutes)
  .map(([operation, { method, url }]) => ({
    operation: operation as OperationName,
    method,
    parameterNames: [...url.matchAll(/{(\w+)}/g)].map(([, name]) => name),
    pattern: new RegExp(`^${url.replace(/{\w+}/g, '([^/]+)')}$`),
  }))
  .sort((left, right) => left.parameterNames.length - right.parameterNames.length);

export function parseRequest(config: InternalAxiosRequestConfig): ParsedRequest {
  const { pathname, searchParams } = new URL(config.url ?? '');
  const route = ROUTES.find(
    ({ method, pattern }) => method === config.method && pattern.test(pathname),
  );
  if (!route) throw new Error(`No operation matches ${config.method} ${pathname}.`);

  const [, ...pathValues] = route.pattern.exec(pathname) ?? [];
  return {
    operation: route.operation,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    path: Object.fromEntries(route.parameterNames.map((name, index) => [name, pathValues[index]])),
    query: Object.fromEntries(
      [...searchParams].map(([name, text]) => [name, BOOLEANS[text] ?? text]),
    ),
    headers: config.headers.toJSON(true) as ParsedRequest['headers'],
  };
}

export function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  headers: Record<string, string> = { 'content-type': 'application/json' },
): AxiosResponse {
  return { config, status, statusText: '', headers, data };
}

/** Serialises a handler's result, so that the app never shares objects with the fake's state. */
export function createSuccessResponse(config: InternalAxiosRequestConfig, result: unknown) {
  if (config.responseType === 'arraybuffer') {
    return createResponse(config, 200, new TextEncoder().encode(String(result)).buffer, {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': 'attachment; filename="export.csv"',
    });
  }
  if (result === undefined) return createResponse(config, 204, '', {});
  const isPendingReview = (result as { reviewStatus?: string } | null)?.reviewStatus === 'pending';
  return createResponse(config, isPendingReview ? 202 : 200, JSON.stringify(result));
}

export function createRefusalError(config: InternalAxiosRequestConfig, refusal: Refusal) {
  const { status, code, message, fieldErrors } = refusal;
  const response = createResponse(config, status, JSON.stringify({ code, message, fieldErrors }));
  return new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
}
