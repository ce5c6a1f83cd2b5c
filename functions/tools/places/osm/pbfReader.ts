import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';

/** Every PBF file has this text after the first block header's length and field tag. */
const SIGNATURE = { text: 'OSMHeader', start: 6, end: 14 };
const CHUNK_BYTES = 256 * 1024;

export type OsmTags = Record<string, string | undefined>;

interface OsmElement {
  id: number;
  tags?: OsmTags;
}

interface OsmNode extends OsmElement {
  type: 'node';
  lat: number;
  lon: number;
}

interface OsmWay extends OsmElement {
  type: 'way';
  refs: number[];
}

interface OsmRelation extends OsmElement {
  type: 'relation';
  members: { type: ElementType; ref: number }[];
}

interface ElementsByType {
  node: OsmNode;
  way: OsmWay;
  relation: OsmRelation;
}
type ElementType = keyof ElementsByType;

/** `passIndex` counts the calls of `readElements` from 0. `fraction` is the share of bytes read. */
type PassListener = (passIndex: number, fraction: number) => void;

/** A fault in an extract, in one line for the operator. */
export class ExtractError extends Error {
  constructor(path: string, reason: string, options?: ErrorOptions) {
    super(`${path}: ${reason}`, options);
    this.name = 'ExtractError';
  }
}

/** Streams an OpenStreetMap PBF file, one pass for each call of `readElements`. */
export class PbfReader {
  /** Filled by the first pass, so that later passes decode only the blocks of their type. */
  private readonly typesByBlock: Set<ElementType>[] = [];
  private passCount = 0;

  private constructor(
    private readonly path: string,
    private readonly byteCount: number,
    private readonly onProgress: PassListener,
  ) {}

  /** The parser would take the first bytes of another format for a length, and buffer the file. */
  static async open(path: string, onProgress: PassListener): Promise<PbfReader> {
    const { text, start, end } = SIGNATURE;
    const signature = await buffer(createReadStream(path, { start, end })).catch((error: Error) => {
      throw new ExtractError(path, `cannot be read (${error.message})`);
    });
    if (signature.toString() !== text) {
      throw new ExtractError(path, 'is not an OpenStreetMap extract in the .osm.pbf format');
    }
    return new PbfReader(path, (await stat(path)).size, onProgress);
  }

  async readElements<Type extends ElementType>(
    type: Type,
    visit: (element: ElementsByType[Type]) => void,
  ): Promise<void> {
    const parser = new OSMTransform({ writeRaw: true });
    let blockCount = 0;
    const visitBlock = (block: Buffer): void => {
      const blockIndex = blockCount++;
      if (this.typesByBlock[blockIndex]?.has(type) === false) return;
      const elements = parse(inflateSync(block), parser) as ElementsByType[ElementType][];
      this.typesByBlock[blockIndex] ??= new Set(elements.map(element => element.type));
      for (const element of elements) {
        if (element.type === type) visit(element as ElementsByType[Type]);
      }
    };
    try {
      await pipeline(this.readChunks(), parser, async (blocks: AsyncIterable<unknown>) => {
        // The file's header arrives decoded, and each data block as a compressed buffer.
        for await (const block of blocks) if (Buffer.isBuffer(block)) visitBlock(block);
      });
    } catch (cause) {
      throw new ExtractError(this.path, 'is truncated or damaged. Download it again', { cause });
    }
  }

  /**
   * The parser throws from `write`. `pipeline` turns that into a rejection for a generator source,
   * whereas with a stream source it would be an uncaught exception.
   */
  private async *readChunks(): AsyncGenerator<Buffer> {
    const passIndex = this.passCount++;
    const stream = createReadStream(this.path, { highWaterMark: CHUNK_BYTES });
    for await (const chunk of stream) {
      yield chunk as Buffer;
      this.onProgress(passIndex, stream.bytesRead / this.byteCount);
    }
  }
}
