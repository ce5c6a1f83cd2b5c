import { normalizeLine } from '@kitna/core';
import { splitWords } from '../places/text/words';

export interface Choices<Item> {
  noun: string;
  items: readonly Item[];
  /** The id first, which wins over another item's name. */
  namesOf: (item: Item) => string[];
  /** What to do about a name that fits nothing. */
  hint: string;
}

/** Equal for names that differ only in case, spacing, accents or punctuation. */
export const getNameKey = (name: string): string => splitWords(name).join('');

/** The entries of a list, wherever the shell split it. */
export const entriesOf = (typed: string[]): string[] =>
  typed
    .join(' ')
    .normalize('NFKC')
    .split(/[,;|/\n]/)
    .map(normalizeLine)
    .filter(getNameKey);

const find = <Item>(name: string, { noun, items, namesOf }: Choices<Item>): Item | undefined => {
  const key = getNameKey(name);
  const byId = items.filter(item => namesOf(item)[0] === name.toLowerCase());
  const named = items.filter(item => namesOf(item).some(other => getNameKey(other) === key));
  const found = byId.length > 0 ? byId : named;
  if (found.length <= 1) return found[0];
  const ids = found.map(item => namesOf(item)[0]).join(', ');
  throw new Error(`More than one ${noun} is called "${name}". Use one of these ids: ${ids}.`);
};

const unknown = <Item>(name: string, { noun, hint }: Choices<Item>): never => {
  throw new Error(`No ${noun} is called "${name}". ${hint}`);
};

export const pickOne = <Item>(typed: string[], choices: Choices<Item>): Item => {
  const name = normalizeLine(typed.join(' '));
  return find(name, choices) ?? unknown(name, choices);
};

/** The longest name first, so that "Pune New Delhi" is two cities. */
const pickAlong = <Item>(words: string[], choices: Choices<Item>): Item[] => {
  for (let length = words.length; length > 0; length--) {
    const item = find(words.slice(0, length).join(' '), choices);
    if (item) return [item, ...pickAlong(words.slice(length), choices)];
  }
  const [first, ...rest] = words;
  if (first === undefined) return [];
  return getNameKey(first) === 'and' ? pickAlong(rest, choices) : unknown(words.join(' '), choices);
};

/** At least one item, each once, from a list with or without commas. */
export const pickAll = <Item>(typed: string[], choices: Choices<Item>): Item[] => {
  const picked = entriesOf(typed).flatMap(entry => pickAlong(entry.split(' '), choices));
  if (picked.length === 0) throw new Error(`Name at least one ${choices.noun}.`);
  return [...new Set(picked)];
};
