import type { z } from 'zod';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<T>(text: string | null, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
