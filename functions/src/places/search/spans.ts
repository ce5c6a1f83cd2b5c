import type { AddressPart } from '../text/address';
import { splitSubdivisions } from '../text/subdivisions';

/** The words of `part` from `start` up to `end`. */
export interface Span {
  part: AddressPart;
  start: number;
  end: number;
}

export function getSpanWords({ part, start, end }: Span): string[] {
  return part.words.slice(start, end);
}

export function isWholePart({ part, start, end }: Span): boolean {
  return end - start === part.words.length;
}

export function areOverlapping(a: Span, b: Span): boolean {
  return a.part === b.part && a.start < b.end && b.start < a.end;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.part === inner.part && outer.start <= inner.start && outer.end >= inner.end;
}

/** Drops "Andheri" where the text says "Andheri West". */
export function keepLongest<Item extends Span>(spans: Item[]): Item[] {
  return spans.filter(
    inner => !spans.some(outer => containsSpan(outer, inner) && !containsSpan(inner, outer)),
  );
}

/** The words before `mention`, or those after it when it begins the span. */
function cutAtMention(span: Span, mention: Span): Span {
  return mention.start > span.start
    ? { ...span, end: mention.start }
    : { ...span, start: mention.end };
}

/**
 * The spans of `part` that may name a building or a street. For "apollo jayanagar bengaluru" they
 * are "apollo jayanagar" and "apollo". A part that is only an area or its subdivision has none.
 */
export function listPhrases(part: AddressPart, citySpans: Span[], areaSpans: Span[]): Span[] {
  const withoutCity = citySpans.reduce(
    (span, city) => (containsSpan(span, city) ? cutAtMention(span, city) : span),
    { part, start: 0, end: part.words.length },
  );
  const area = areaSpans.find(span => containsSpan(withoutCity, span));
  const withoutArea = area ? cutAtMention(withoutCity, area) : withoutCity;
  if (splitSubdivisions(getSpanWords(withoutArea)).baseWords.length === 0) return [];
  return area ? [withoutCity, withoutArea] : [withoutCity];
}
