import { readFileSync } from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse/sync';
import type * as z from 'zod';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;
const LINE_ENDS = ['\r\n', '\n', '\r'];

/** A fault in a data file, with its row and cause. */
export class TableError extends Error {
  constructor(path: string, row: number | undefined, cause: string) {
    super(`${path}${row === undefined ? '' : `, row ${row}`}: ${cause}`);
    this.name = 'TableError';
  }
}

interface TableFormat<Schema extends z.ZodObject> {
  /** Gets each cell as trimmed text, or undefined when it is blank or its column is absent. */
  row: Schema;
  /** Other headings people give a column, in lower case without spaces. */
  otherHeadings?: Record<string, string>;
  /** A column in which no two rows may agree. */
  unique?: keyof z.output<Schema> & string;
}

interface Header {
  row: number;
  delimiter: string;
  /** The schema's column under each heading, undefined where the heading is of no interest. */
  columns: (string | undefined)[];
}

/** Reads a CSV file as spreadsheets and people save it, or throws a TableError. */
export function readTable<Schema extends z.ZodObject>(
  path: string,
  format: TableFormat<Schema>,
): z.output<Schema>[] {
  const text = readText(path);
  const header = findHeader(path, text, format);
  const [headings = [], ...records] = splitRecords(path, text, header);
  const rows: z.output<Schema>[] = [];
  const seenValues = new Set<unknown>();
  records.forEach((cells, index) => {
    const isBlankOrHeader = cells.every(
      (cell, column) => !cell.trim() || cell === headings[column],
    );
    if (isBlankOrHeader) return;
    const refuse = (cause: string): never => {
      throw new TableError(path, header.row + 1 + index, cause);
    };
    const row = checkRow(labelCells(cells, header, refuse), format.row, refuse);
    if (format.unique) {
      const value = row[format.unique];
      if (seenValues.has(value))
        refuse(`${format.unique} "${String(value)}" is on an earlier row too`);
      seenValues.add(value);
    }
    rows.push(row);
  });
  if (rows.length === 0) throw new TableError(path, undefined, 'has no rows under its header');
  return rows;
}

function readText(path: string): string {
  try {
    return legacyHookDecode(readFileSync(path), 'utf-8');
  } catch (error) {
    throw new TableError(path, undefined, `cannot be read (${(error as Error).message})`);
  }
}

function normaliseHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s"'_.()#*@-]/g, '');
}

/** The header is the early line that, split one way or another, names the most columns. */
function findHeader<Schema extends z.ZodObject>(
  path: string,
  text: string,
  { row: schema, otherHeadings = {} }: TableFormat<Schema>,
): Header {
  if (!text.trim()) throw new TableError(path, undefined, 'is empty');
  if (text.includes('\0')) {
    throw new TableError(path, undefined, 'is not CSV text. Save it as "CSV UTF-8"');
  }
  const names = Object.keys(schema.shape);
  const byHeading = new Map(Object.entries(otherHeadings));
  for (const name of names) byHeading.set(normaliseHeading(name), name);
  const listColumns = (header: Header): string[] =>
    header.columns.filter(name => name !== undefined);
  const header = text
    .split(/\r\n|\n|\r/, MAX_TITLE_ROWS + 1)
    .flatMap((line, index) =>
      DELIMITERS.map(delimiter => ({
        row: index + 1,
        delimiter,
        columns: line.split(delimiter).map(heading => byHeading.get(normaliseHeading(heading))),
      })),
    )
    .reduce((best, next) => (listColumns(next).length > listColumns(best).length ? next : best));

  const found = listColumns(header);
  const required = names.filter(name => !schema.shape[name].safeParse(undefined).success);
  const missing = required.filter(name => !found.includes(name));
  if (missing.length > 0) {
    throw new TableError(path, header.row, `the header has no column for ${missing.join(', ')}`);
  }
  const repeatedColumn = found.find((name, index) => found.indexOf(name) !== index);
  if (repeatedColumn)
    throw new TableError(path, header.row, `the header has two columns for ${repeatedColumn}`);
  return header;
}

function splitRecords(path: string, text: string, header: Header): string[][] {
  try {
    return parse(text, {
      delimiter: header.delimiter,
      record_delimiter: LINE_ENDS,
      from_line: header.row,
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new TableError(path, header.row + Number(error.records), error.message);
  }
}

type Refuse = (cause: string) => never;

function labelCells(cells: string[], header: Header, refuse: Refuse): Record<string, string> {
  const labelled: Record<string, string> = {};
  cells.forEach((raw, index) => {
    const cell = raw.replace(/[\s\u200b]+/g, ' ').trim();
    if (!cell) return;
    if (index >= header.columns.length) {
      refuse(`more cells than the header has. Quote any cell that holds "${header.delimiter}"`);
    }
    const column = header.columns[index];
    if (!column) return;
    if (cell.includes('\ufffd')) refuse(`"${cell}" is not UTF-8. Save the file as "CSV UTF-8"`);
    labelled[column] = cell.normalize('NFKC');
  });
  return labelled;
}

function checkRow<Schema extends z.ZodObject>(
  cells: Record<string, string>,
  schema: Schema,
  refuse: Refuse,
): z.output<Schema> {
  const result = schema.safeParse(cells);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path: [column], message }) => {
    if (typeof column !== 'string') return message;
    return column in cells ? `${column} "${cells[column]}" ${message}` : `${column} is empty`;
  });
  return refuse(causes.join('; '));
}
