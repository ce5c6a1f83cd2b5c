import { openSync, readFileSync, readSync } from 'node:fs';
import path from 'node:path';
import type { CityRow } from '../cityFile';
import { ListTable, StringTable } from './tables';

/** The build writes this directory beside the functions' bundle, and the first search reads it. */
export const INDEX_DIRECTORY = 'place-index';
export const METADATA_FILE = 'metadata.json';

/** Prefixes a station or airport code, which no typed word can reach by prefix, sound or typo. */
export const CODE_MARK = '###';

/** Follows each label in a place's `labels` list. */
export const LABEL_END = -1;

export type PlaceRecord = [name: string, state: string, pincode: string, approx: boolean];

export interface IndexMetadata {
  /** By kind id. */
  kinds: string[];
  synonyms: string[][];
  cities: CityRow[];
  townsByPinPrefix: Record<string, string>;
}

/**
 * The index before it is written. Each member becomes `NAME.values`, and each list, string or
 * record table also has `NAME.offsets`. Integers are 32-bit, strings UTF-16 and records JSON.
 */
export interface CompiledIndex {
  metadata: IndexMetadata;
  /** By place id, except `wordClasses`, which is by word id. */
  columns: Record<'latsE6' | 'lngsE6' | 'kindIds' | 'importances' | 'wordClasses', number[]>;
  lists: {
    /** By place id: the word ids of its name and of each alias. */
    labels: number[][];
    placesByKind: number[][];
    notablePlacesByWord: number[][];
    minorPlacesByWord: number[][];
    wordsBySound: number[][];
    /** Only for the words of notable places. */
    soundsByOutline: number[][];
  };
  strings: Record<'words' | 'sounds' | 'outlines', string[]>;
  records: PlaceRecord[];
}

/** Opens the files of a `CompiledIndex`. They are used as they lie in memory, with no parsing. */
export class IndexFiles {
  readonly metadata: IndexMetadata;
  private readonly directory: string;

  constructor(parentDirectory: string) {
    this.directory = path.join(parentDirectory, INDEX_DIRECTORY);
    this.metadata = JSON.parse(this.readBytes(METADATA_FILE).toString()) as IndexMetadata;
  }

  readColumn(name: keyof CompiledIndex['columns']): Int32Array {
    return this.readIntegers(`${name}.values`);
  }

  readLists(name: keyof CompiledIndex['lists']): ListTable {
    return new ListTable(this.readIntegers(`${name}.offsets`), this.readIntegers(`${name}.values`));
  }

  readStrings(name: keyof CompiledIndex['strings']): StringTable {
    const text = this.readBytes(`${name}.values`).toString('utf16le');
    return new StringTable(this.readIntegers(`${name}.offsets`), text);
  }

  /** The records are the largest file and a search needs few of them, so they stay on disk. */
  openRecords(): (placeId: number) => PlaceRecord {
    const offsets = this.readIntegers('records.offsets');
    const descriptor = openSync(path.join(this.directory, 'records.values'), 'r');
    return placeId => {
      const position = offsets[placeId] ?? 0;
      const bytes = Buffer.allocUnsafe((offsets[placeId + 1] ?? 0) - position);
      readSync(descriptor, bytes, { position });
      return JSON.parse(bytes.toString()) as PlaceRecord;
    };
  }

  private readIntegers(file: string): Int32Array {
    const { buffer, byteOffset, length } = this.readBytes(file);
    return new Int32Array(buffer, byteOffset, length / Int32Array.BYTES_PER_ELEMENT);
  }

  private readBytes(file: string): Buffer {
    return readFileSync(path.join(this.directory, file));
  }
}
