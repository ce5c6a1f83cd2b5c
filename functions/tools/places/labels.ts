import { CODE_MARK } from '../../src/places/index/indexFiles';
import { kmBetween } from '../../src/places/geometry';
import { isArea, isWellKnown, TERMINAL_TO_AIRPORT_KM } from '../../src/places/place';
import { FILLER_WORDS, toWordSet } from '../../src/places/text/wordLists';
import { sortByImportance, type PlaceRow } from './placeFile';

const CODED_KINDS = new Set(['airport', 'rail_station']);
const TERMINAL_USES = ['domestic', 'international'];
const MAX_JOINED_WORDS = 3;
const SUFFIX_WORDS = toWordSet('railway metro station junction international domestic airport');

/** The words of one name that a place is found by. */
export type Label = string[];

export interface LabelledRow extends PlaceRow {
  labels: Label[];
}

type SplitWords = (name: string) => string[];

function isCode(alias: string, kind: string): boolean {
  return CODED_KINDS.has(kind) && /^[A-Z]{1,4}$/.test(alias);
}

function removeDuplicates(labels: Label[]): Label[] {
  const labelsByText = new Map(labels.map(label => [label.join(' '), label]));
  return [...labelsByText.values()].filter(label => label.length > 0);
}

/** "karolbagh metro station", so that a name typed as one word can be misspelt or transliterated. */
function joinWords(words: string[]): Label {
  const length = words.findLastIndex(word => !SUFFIX_WORDS.has(word)) + 1;
  const joined = words.slice(0, length).join('');
  const canJoin = length > 1 && length <= MAX_JOINED_WORDS && /^[a-z]+$/.test(joined);
  return canJoin ? [joined, ...words.slice(length)] : [];
}

function getOwnLabels(row: PlaceRow, splitWords: SplitWords): Label[] {
  const codes = row.aliases.filter(alias => isCode(alias, row.kind));
  const names = [row.name, ...row.aliases.filter(alias => !codes.includes(alias))]
    .map(splitWords)
    // A post office named after an airport would be a second, less exact result for it.
    .filter(words => !isArea(row) || words.at(-1) !== 'airport');
  const hasJoinedLabels = row.kind !== 'pincode' && (isArea(row) || isWellKnown(row));
  return removeDuplicates([
    ...names.map(words => words.filter(word => !FILLER_WORDS.has(word))),
    ...codes.map(code => [CODE_MARK + code.toLowerCase()]),
    ...(hasJoinedLabels ? names.map(joinWords) : []),
  ]);
}

/** The airport's names followed by "Terminal 1", and by "Domestic" if the terminal is for that. */
function getTerminalLabels({ labels }: LabelledRow, airport: LabelledRow): Label[] {
  const [nameWords = []] = labels;
  const designation = nameWords.slice(Math.max(0, nameWords.indexOf('terminal')));
  const uses = TERMINAL_USES.filter(use => labels.some(label => label.includes(use)));
  const suffixes = [designation, ...uses.map(use => [use])];
  return [
    ...suffixes.flatMap(suffix => airport.labels.map(label => [...label, ...suffix])),
    ...uses.map(use => [use, 'airport']),
  ];
}

/** Makes a search for the airport list its terminals instead, the main one first. */
function replaceWithTerminals(airport: LabelledRow, terminals: LabelledRow[]): void {
  for (const [index, terminal] of sortByImportance(terminals).entries()) {
    terminal.labels.push(...airport.labels);
    terminal.importance = airport.importance - index;
  }
  airport.labels = [];
}

export function addLabels(rows: PlaceRow[], splitWords: SplitWords): LabelledRow[] {
  const labelled = rows.map(row => ({ ...row, labels: getOwnLabels(row, splitWords) }));
  const unassigned = new Set(labelled.filter(({ kind }) => kind === 'airport_terminal'));
  for (const airport of sortByImportance(labelled.filter(({ kind }) => kind === 'airport'))) {
    const terminals = [...unassigned].filter(
      row => kmBetween(row, airport) <= TERMINAL_TO_AIRPORT_KM,
    );
    for (const terminal of terminals) {
      unassigned.delete(terminal);
      terminal.labels.push(...getTerminalLabels(terminal, airport));
    }
    if (terminals.length > 1) replaceWithTerminals(airport, terminals);
  }
  return labelled;
}
