import { fstatSync, openSync, readSync } from 'node:fs';

/** A page holds 2 ** 11 integers or UTF-16 code units. */
const PAGE_BITS = 11;
const PAGE_LENGTH = 2 ** PAGE_BITS;

/** A file that stays open for the life of the process. */
export class OpenFile {
  readonly byteLength: number;
  private readonly descriptor: number;

  constructor(path: string) {
    this.descriptor = openSync(path, 'r');
    this.byteLength = fstatSync(this.descriptor).size;
  }

  readInto<View extends NodeJS.ArrayBufferView>(view: View, position: number): View {
    readSync(this.descriptor, view, 0, view.byteLength, position);
    return view;
  }
}

/** A file of 32-bit integers. Each page is read when it is first needed, and then kept. */
export class IntegerFile {
  readonly length: number;
  private readonly pages: (Int32Array | undefined)[];

  constructor(private readonly file: OpenFile) {
    this.length = file.byteLength / Int32Array.BYTES_PER_ELEMENT;
    this.pages = new Array<undefined>(Math.ceil(this.length / PAGE_LENGTH));
  }

  getValue(index: number): number {
    const pageNumber = index >>> PAGE_BITS;
    const page = (this.pages[pageNumber] ??= this.readPage(pageNumber));
    return page[index % PAGE_LENGTH] ?? 0;
  }

  private readPage(pageNumber: number): Int32Array {
    const page = new Int32Array(PAGE_LENGTH);
    return this.file.readInto(page, pageNumber * page.byteLength);
  }
}

/** A file of UTF-16 text. Each page is read when it is first needed, and then kept. */
export class TextFile {
  private readonly pages: (string | undefined)[];

  constructor(private readonly file: OpenFile) {
    this.pages = new Array<undefined>(Math.ceil(file.byteLength / 2 / PAGE_LENGTH));
  }

  getText(start: number, end: number): string {
    const pageNumber = start >>> PAGE_BITS;
    const pageStart = pageNumber * PAGE_LENGTH;
    const pageEnd = pageStart + PAGE_LENGTH;
    const page = (this.pages[pageNumber] ??= this.readPage(pageNumber));
    const text = page.slice(start - pageStart, end - pageStart);
    return end > pageEnd ? text + this.getText(pageEnd, end) : text;
  }

  private readPage(pageNumber: number): string {
    const bytes = Buffer.alloc(2 * PAGE_LENGTH);
    return this.file.readInto(bytes, pageNumber * bytes.length).toString('utf16le');
  }
}
