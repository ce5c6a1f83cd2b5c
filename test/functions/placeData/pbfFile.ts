import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { tempDirectory } from '../places/tempFiles';

type Tags = Record<string, string>;

export type Element =
  | { type: 'node'; id: number; tags: Tags; lat: number; lng: number }
  | { type: 'way'; id: number; tags: Tags; refs: number[] }
  | { type: 'relation'; id: number; tags: Tags; refs: number[] };

export const createNode = (id: number, lat: number, lng: number, tags: Tags = {}): Element => ({
  type: 'node',
  id,
  lat,
  lng,
  tags,
});

export const createWay = (id: number, refs: number[], tags: Tags = {}): Element => ({
  type: 'way',
  id,
  refs,
  tags,
});

/** `refs` are the ids of the member ways. */
export const createRelation = (id: number, refs: number[], tags: Tags): Element => ({
  type: 'relation',
  id,
  refs,
  tags,
});

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const WAY_MEMBER_TYPE = 1;

function encodeMessage(write: (message: Pbf) => void): Buffer {
  const message = new Pbf();
  write(message);
  return Buffer.from(message.finish());
}

function encodeFileBlock(type: string, data: Buffer): Buffer {
  const blob = encodeMessage(message => {
    message.writeVarintField(2, data.length);
    message.writeBytesField(3, deflateSync(data));
  });
  const header = encodeMessage(message => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeElement(element: Element, strings: string[]): Buffer {
  const getStringIndex = (text: string) => strings.indexOf(text);
  return encodeMessage(message => {
    message.writePackedVarint(2, Object.keys(element.tags).map(getStringIndex));
    message.writePackedVarint(3, Object.values(element.tags).map(getStringIndex));
    if (element.type === 'node') {
      message.writeSVarintField(1, element.id);
      message.writeSVarintField(8, Math.round(element.lat * 1e7));
      message.writeSVarintField(9, Math.round(element.lng * 1e7));
      return;
    }
    const { id, refs, type } = element;
    const deltas = refs.map((ref, index) => ref - (refs[index - 1] ?? 0));
    message.writeVarintField(1, id);
    message.writePackedSVarint(type === 'way' ? 8 : 9, deltas);
    if (type === 'relation') {
      message.writePackedVarint(8, Array(refs.length).fill(0));
      message.writePackedVarint(10, Array(refs.length).fill(WAY_MEMBER_TYPE));
    }
  });
}

function encodeDataBlock(element: Element): Buffer {
  const strings = ['', ...Object.entries(element.tags).flat()];
  const stringTable = encodeMessage(message => {
    for (const text of strings) message.writeStringField(1, text);
  });
  const group = encodeMessage(message =>
    message.writeBytesField(GROUP_FIELDS[element.type], encodeElement(element, strings)),
  );
  const block = encodeMessage(message => {
    message.writeBytesField(1, stringTable);
    message.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

/** An extract with one data block for each element, in the order given. */
export function encodeExtract(elements: Element[]): Buffer {
  const header = encodeMessage(message => message.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([encodeFileBlock('OSMHeader', header), ...elements.map(encodeDataBlock)]);
}

export function saveExtract(contents: Buffer | string): string {
  const file = path.join(tempDirectory, 'extract.osm.pbf');
  writeFileSync(file, contents);
  return file;
}
