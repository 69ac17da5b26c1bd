import type * as z from 'zod';

/** Returns undefined when `json` is not JSON or does not match `schema`. */
export function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
