import { stopTitle, type Stop } from './trip';

/** The whole address where it begins with the stop's name, else the name: a saved place's label. */
export const stopLine = (stop: Stop): string =>
  stop.address.startsWith(stopTitle(stop)) ? stop.address : stopTitle(stop);

/** The line under a stop's title: its address, without saying the title twice. */
export const stopDetail = (stop: Stop): string => {
  const lead = `${stopTitle(stop)}, `;
  return `${stop.address}, `.startsWith(lead) ? stop.address.slice(lead.length) : stop.address;
};

/** "850 m", "4.5 km" or "1,740 km". */
export const formatDistance = (metres: number): string => {
  const tens = Math.round(metres / 10) * 10;
  if (tens < 1000) return `${tens} m`;
  const km = Math.round(metres / 100) / 10;
  return `${km < 10 ? km.toFixed(1) : Math.round(metres / 1000).toLocaleString('en-IN')} km`;
};

interface NamePiece {
  text: string;
  matched: boolean;
}

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const GAP = "[\\s.,()/’'-]";

/** Cuts a name where typed words begin its words, however either is spaced or capitalised. */
export const splitByMatch = (name: string, typed: string): NamePiece[] => {
  const words = (typed.match(WORD) ?? [])
    .sort((a, b) => b.length - a.length)
    .map(word => Array.from(word).join(`${GAP}*`));
  if (words.length === 0) return [{ text: name, matched: false }];

  const pieces: NamePiece[] = [];
  let done = 0;
  for (const hit of name.matchAll(new RegExp(`(^|${GAP})((?:${words.join('|')})+)`, 'gi'))) {
    const [whole, gap = '', text = ''] = hit;
    pieces.push(
      { text: name.slice(done, hit.index) + gap, matched: false },
      { text, matched: true },
    );
    done = hit.index + whole.length;
  }
  return [...pieces, { text: name.slice(done), matched: false }].filter(({ text }) => text);
};
