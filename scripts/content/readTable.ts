import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';

/** Reads content/source/<tableName>.tsv as one record a row. */
export function readTable(tableName: string): Record<string, string>[] {
  return parse(readFileSync(`content/source/${tableName}.tsv`), {
    bom: true,
    columns: true,
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n'],
    relax_column_count_less: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
}
