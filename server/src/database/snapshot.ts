import * as z from 'zod/mini';

function isValidSnapshot(text: string): boolean {
  const [xmin = 0, xmax = 0, ...runningIds] = text.split(/[:,]/).filter(Boolean).map(Number);
  const areBoundsValid = xmin <= xmax && xmin % 2 ** 32 !== 0 && xmax % 2 ** 32 !== 0;
  return (
    areBoundsValid &&
    runningIds.every((id, index) => id >= (runningIds[index - 1] ?? xmin) && id < xmax)
  );
}

/** Accepts only what PostgreSQL accepts as a `pg_snapshot`: `xmin:xmax:id,id,...`. */
export const snapshotSchema = z
  .string()
  .check(z.regex(/^\d{1,15}:\d{1,15}:(\d{1,15}(,\d{1,15})*)?$/), z.refine(isValidSnapshot));
