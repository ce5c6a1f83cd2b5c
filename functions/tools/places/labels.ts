import { CODE_MARK } from '../../src/places/index/indexFiles';
import {
  isAirport,
  isArea,
  isWellKnown,
  kmBetween,
  TERMINAL_TO_AIRPORT_KM,
} from '../../src/places/placeData';
import { FILLER_WORDS } from '../../src/places/text/wordLists';
import { getBaseName } from './mergeDuplicates';
import type { PlaceRow } from './placeFile';

const CODED_KINDS = new Set(['airport', 'rail_station']);
const MAX_JOINED_WORDS = 3;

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

/** "karolbagh", so that a name typed as one word can still be misspelt or transliterated. */
function getJoinedLabel(row: PlaceRow, splitWords: SplitWords): Label {
  if (row.kind === 'pincode' || isAirport(row) || !(isArea(row) || isWellKnown(row))) return [];
  const words = splitWords(getBaseName(row.name, row.kind));
  const joined = words.join('');
  return words.length > 1 && words.length <= MAX_JOINED_WORDS && /^[a-z]+$/.test(joined)
    ? [joined, ...splitWords(row.name).slice(words.length)]
    : [];
}

function getOwnLabels(row: PlaceRow, splitWords: SplitWords): Label[] {
  const toLabel = (name: string): Label => splitWords(name).filter(word => !FILLER_WORDS.has(word));
  const aliasLabels = row.aliases.map(alias =>
    isCode(alias, row.kind) ? [CODE_MARK + alias.toLowerCase()] : toLabel(alias),
  );
  return removeDuplicates([toLabel(row.name), ...aliasLabels, getJoinedLabel(row, splitWords)]);
}

/**
 * Gives each terminal its airport's names. An airport with several terminals loses its own, so that
 * a search for it lists the terminals.
 */
function shareAirportLabels(airport: LabelledRow, terminals: LabelledRow[]): void {
  const hasSeveral = terminals.length > 1;
  for (const terminal of terminals) {
    const [nameWords = []] = terminal.labels;
    const designation = nameWords.slice(Math.max(0, nameWords.indexOf('terminal')));
    const isDomestic = terminal.labels.some(label => label.includes('domestic'));
    const suffixes = [
      designation,
      ...(isDomestic ? [['domestic']] : []),
      ...(hasSeveral ? [[]] : []),
    ];
    terminal.labels = removeDuplicates([
      ...terminal.labels,
      ...suffixes.flatMap(suffix => airport.labels.map(label => [...label, ...suffix])),
    ]);
  }
  if (!hasSeveral) return;
  airport.labels = [];
  terminals
    .toSorted((a, b) => b.importance - a.importance)
    .forEach((terminal, index) => (terminal.importance = airport.importance - index));
}

export function addLabels(rows: PlaceRow[], splitWords: SplitWords): LabelledRow[] {
  const labelled = rows.map(row => ({ ...row, labels: getOwnLabels(row, splitWords) }));
  const unassigned = new Set(labelled.filter(({ kind }) => kind === 'airport_terminal'));
  const airports = labelled.filter(({ kind }) => kind === 'airport');
  for (const airport of airports.toSorted((a, b) => b.importance - a.importance)) {
    const terminals = [...unassigned].filter(
      row => kmBetween(row, airport) <= TERMINAL_TO_AIRPORT_KM,
    );
    terminals.forEach(terminal => unassigned.delete(terminal));
    shareAirportLabels(airport, terminals);
  }
  return labelled;
}
