import { z } from 'zod';

/** The sort key of the last report on the previous page. */
export interface ReportCursor {
  createdAt: Date | string;
  id: string;
}

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), z.uuid()]);

export function encodeReportCursor({ createdAt, id }: ReportCursor): string {
  return `${new Date(createdAt).getTime()}_${id}`;
}

export const reportCursorSchema = z.string().transform((cursor, context): ReportCursor => {
  const { data: parts } = cursorPartsSchema.safeParse(cursor.split('_'));
  if (parts) return { createdAt: new Date(Number(parts[0])), id: parts[1] };
  context.addIssue('Must be the nextCursor of a page');
  return z.NEVER;
});
