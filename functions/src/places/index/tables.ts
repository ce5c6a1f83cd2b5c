import type { IntegerFile, TextFile } from './pagedFiles';

/** A half-open range of indexes. */
export interface Range {
  start: number;
  end: number;
}

/** Binary search: the first index in the range for which `isBefore` is false. */
export function findLowerBound(
  { start, end }: Range,
  isBefore: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Lists of integers, stored end to end. */
export class ListTable {
  constructor(
    private readonly offsets: IntegerFile,
    readonly values: IntegerFile,
  ) {}

  /** Where list `id` is in `values`. */
  getRange(id: number): Range {
    return { start: this.offsets.getValue(id), end: this.offsets.getValue(id + 1) };
  }

  getLength(id: number): number {
    return this.offsets.getValue(id + 1) - this.offsets.getValue(id);
  }

  getList(id: number): number[] {
    const { start, end } = this.getRange(id);
    const list: number[] = [];
    for (let index = start; index < end; index++) list.push(this.values.getValue(index));
    return list;
  }
}

/** Sorted strings, stored end to end. A string's id is its position. */
export class StringTable {
  readonly allIds: Range;

  constructor(
    private readonly offsets: IntegerFile,
    private readonly text: TextFile,
  ) {
    this.allIds = { start: 0, end: offsets.length - 1 };
  }

  getString(id: number): string {
    return this.text.getText(this.offsets.getValue(id), this.offsets.getValue(id + 1));
  }

  findId(value: string, range = this.allIds): number | undefined {
    const id = findLowerBound(range, other => this.getString(other) < value);
    return id < range.end && this.getString(id) === value ? id : undefined;
  }

  findPrefixRange(prefix: string, range = this.allIds): Range {
    const start = findLowerBound(range, id => this.getString(id) < prefix);
    const hasPrefix = (id: number): boolean => this.getString(id).startsWith(prefix);
    return { start, end: findLowerBound({ start, end: range.end }, hasPrefix) };
  }
}
