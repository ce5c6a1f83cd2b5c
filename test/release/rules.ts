import path from 'node:path';

export interface Artifact {
  name: string;
  bytes: number;
  maxBytes?: number;
  /** The files that went into it, from the project's root. */
  sources: string[];
  /** One of them, whose presence shows that the list is read as these rules assume. */
  entry: string;
}

export const MAX_BYTECODE_BYTES = 7_000_000;

const FONTS_IN_USE = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'FontAwesome6_Solid.ttf',
  'FontAwesome6_Regular.ttf',
  'FontAwesome6_Brands.ttf',
];

export const inMegabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

const isTooling = (source: string): boolean => /^(dev|test)\//.test(source);

const isUnusedFont = (source: string): boolean =>
  /\.(ttf|otf)$/.test(source) && !FONTS_IN_USE.includes(path.basename(source));

/** Everything that keeps an artifact from being released. */
export const faultsOf = ({ name, bytes, maxBytes, sources, entry }: Artifact): string[] =>
  [
    ...(sources.includes(entry) ? [] : [`does not list ${entry} among its sources`]),
    ...sources.filter(isTooling).map(source => `holds ${source}`),
    ...sources.filter(isUnusedFont).map(source => `ships the unused font ${path.basename(source)}`),
    ...(maxBytes && bytes > maxBytes ? [`is over ${inMegabytes(maxBytes)}`] : []),
  ].map(fault => `${name} ${fault}`);
