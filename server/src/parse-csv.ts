import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

export interface CsvRow {
  /** The trimmed values by lowercase column name. */
  record: Record<string, string>;
  info: { lines: number };
}

/** Parses a CSV with a header, as an API writes it or a spreadsheet saves it. */
export function parseCsv(csvText: string, requiredColumns: string[]): CsvRow[] {
  return parse<CsvRow>(csvText, {
    bom: true,
    cast: (value) => value.trim(),
    columns: (header) => parseHeader(header, requiredColumns),
    delimiter: /[,;\t]/.exec(csvText)?.[0],
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count_less: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
}

/** Validates one row. The error names the line, the column and the value. */
export function parseCsvRow<Output>(schema: z.ZodType<Output>, { record, info }: CsvRow): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const column = String(issue?.path[0]);
  const value = record[column]?.slice(0, 60) ?? '';
  throw new Error(`Line ${info.lines}, column ${column}, value "${value}": ${issue?.message}`);
}

function parseHeader(header: string[], requiredColumns: string[]): string[] {
  const columns = header.map((name) => name.toLowerCase().replaceAll(' ', '_'));
  const missingColumns = requiredColumns.filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(
      `The first line, read as UTF-8, lacks the columns ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}
