import type { AddressPart } from '../text/address';
import { splitSubdivisions } from '../text/subdivisions';
import { containsSpan, getSpanWords, type Span } from './mentions';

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
