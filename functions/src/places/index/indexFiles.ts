import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CityRow } from '../cityFile';
import { IntegerFile, OpenFile, TextFile } from './pagedFiles';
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
    wellKnownPlacesByKind: number[][];
    notablePlacesByWord: number[][];
    minorPlacesByWord: number[][];
    wordsBySound: number[][];
    /** Only for the words of notable places. */
    soundsByOutline: number[][];
  };
  strings: Record<'words' | 'sounds' | 'outlines', string[]>;
  records: PlaceRecord[];
}

/** Opens the files of a `CompiledIndex`. Only the metadata is read at once. */
export class IndexFiles {
  readonly metadata: IndexMetadata;
  private readonly directory: string;

  constructor(parentDirectory: string) {
    this.directory = path.join(parentDirectory, INDEX_DIRECTORY);
    const json = readFileSync(path.join(this.directory, METADATA_FILE), 'utf8');
    this.metadata = JSON.parse(json) as IndexMetadata;
  }

  openColumn(name: keyof CompiledIndex['columns']): IntegerFile {
    return new IntegerFile(this.openValues(name));
  }

  openLists(name: keyof CompiledIndex['lists']): ListTable {
    return new ListTable(this.openOffsets(name), new IntegerFile(this.openValues(name)));
  }

  openStrings(name: keyof CompiledIndex['strings']): StringTable {
    return new StringTable(this.openOffsets(name), new TextFile(this.openValues(name)));
  }

  openRecords(): (placeId: number) => PlaceRecord {
    const offsets = this.openOffsets('records');
    const file = this.openValues('records');
    return placeId => {
      const position = offsets.getValue(placeId);
      const bytes = Buffer.allocUnsafe(offsets.getValue(placeId + 1) - position);
      return JSON.parse(file.readInto(bytes, position).toString()) as PlaceRecord;
    };
  }

  private openOffsets(name: string): IntegerFile {
    return new IntegerFile(new OpenFile(path.join(this.directory, `${name}.offsets`)));
  }

  private openValues(name: string): OpenFile {
    return new OpenFile(path.join(this.directory, `${name}.values`));
  }
}
