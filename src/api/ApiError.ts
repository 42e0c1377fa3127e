import { AxiosError, type AxiosResponse, isAxiosError } from 'axios';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { preventLineBreaks } from '@/lib/lineBreaks';

import type { ErrorBody } from './generated';

/** Failures that the app detects itself, without an error body from the server. */
type ClientErrorCode = 'OFFLINE' | 'TIMEOUT' | 'UNREACHABLE' | 'STORAGE_FULL' | 'UNEXPECTED';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
});

/** Every failed request rejects with this error. `message` is written for the app's users. */
export class ApiError extends AxiosError<ErrorBody> {
  readonly fieldErrors: Record<string, string>;

  /** `response` is present only when the API itself answered. */
  constructor(body: ErrorBody, response?: AxiosResponse) {
    super(preventLineBreaks(body.message), body.code, undefined, undefined, response);
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** True when the server rejected the request itself, so sending it again cannot succeed. */
  get isRefusal(): boolean {
    const { status = 0 } = this;
    return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
  }

  /** True when the server may have applied the request before it failed. */
  get isOutcomeUnknown(): boolean {
    const { code, status = 0 } = this;
    return code === 'TIMEOUT' || code === 'UNREACHABLE' || status >= 500;
  }
}

export function createClientError(code: ClientErrorCode): ApiError {
  return new ApiError({ code, message: i18n.t(`sync:errors.${code}`) });
}

/** A file download delivers its error body as bytes. */
function parseErrorBody(data: unknown): ErrorBody | undefined {
  try {
    const isBinary = data instanceof ArrayBuffer;
    return errorBodySchema.parse(isBinary ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return createClientError('UNEXPECTED');

  const body = parseErrorBody(error.response?.data);
  if (body) return new ApiError(body, error.response);
  return createClientError(error.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'UNREACHABLE');
}
