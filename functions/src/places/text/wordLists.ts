/** Words that stand for each other: abbreviations, numerals and romanised Indian words. */
export const SYNONYMS: string[][] = [
  'road rd marg salai sarani',
  'highway hwy',
  'expressway expy',
  'street st',
  'saint st',
  'lane ln',
  'avenue ave',
  'feet ft foot',
  'station stn sta',
  'railway rly rail train',
  'junction jn jct jnc',
  'terminal terminus t',
  'international intl',
  'arrivals arrival',
  'departures departure',
  'stand adda depot',
  'sector sec sect',
  'phase ph',
  'stage stg',
  'block blk',
  'nagar nagara ngr ng',
  'colony col',
  'layout lyt',
  'extension ext extn',
  'apartments apartment apts apt appt appts',
  'society soc chs',
  'building bldg',
  'towers tower',
  'bhavan bhawan',
  'cantonment cantt cant',
  'market mkt bazaar bazar',
  'square sq chowk chauraha circle',
  'hospital hospitals hosp',
  'university univ vishwavidyalaya',
  'college clg',
  'government govt',
  'centre center',
  'garden gardens gdn',
  'temple mandir kovil koil',
  'fort qila kila',
  'lake jheel talab',
  'old purani',
  'east e',
  'west w',
  'sri shri shree sree',
  'bhubaneswar bbsr',
  'chandigarh chd',
  'ernakulam ekm',
  'thiruvananthapuram tvm',
  '1 i first one',
  '2 ii second two',
  '3 iii third three',
  '4 iv fourth four',
  '5 v fifth five',
  '6 vi sixth six',
  '7 vii seventh seven',
  '8 viii eighth eight',
  '9 ix ninth nine',
].map(group => group.split(' '));

export function toWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Each introduces a landmark in an address: "Opp. Post Office". */
export const RELATION_WORDS = toWordSet(
  'near nearby nr opp opposite behind bh beside besides next above below adjacent adj front infront',
);

/** Left out of both names and queries. */
export const FILLER_WORDS = new Set([
  ...RELATION_WORDS,
  ...toWordSet('the of in at to no number and ke paas samne'),
]);

interface KindWords {
  /** One of these alone asks for the nearest important place of the kind. */
  naming: string[];
  /** These may be added to the name of any place of the kind. */
  extra: string[];
}

const AIRPORT_WORDS: KindWords = {
  naming: ['airport'],
  extra: ['international', 'domestic', 'terminal', 'arrivals', 'departures'],
};

export const KIND_WORDS: Record<string, KindWords> = {
  airport: AIRPORT_WORDS,
  airport_terminal: AIRPORT_WORDS,
  rail_station: { naming: ['railway', 'station'], extra: ['junction', 'terminal', 'local'] },
  metro_station: { naming: ['metro'], extra: ['station'] },
  station: { naming: ['metro'], extra: ['station'] },
  bus_station: { naming: ['bus', 'isbt'], extra: ['stand', 'station', 'stop', 'terminal'] },
  bus_stop: { naming: ['bus'], extra: ['stop', 'stand'] },
  hospital: { naming: ['hospital'], extra: [] },
  mall: { naming: ['mall'], extra: ['shopping'] },
  college: { naming: ['college', 'university'], extra: ['campus'] },
  hotel: { naming: [], extra: ['hotel'] },
  apartment: { naming: [], extra: ['apartments', 'society'] },
  office: { naming: [], extra: ['office', 'campus'] },
  business_park: { naming: [], extra: ['tech', 'it', 'business', 'park'] },
  worship: { naming: [], extra: ['temple'] },
  junction: { naming: [], extra: ['junction', 'signal', 'circle', 'flyover'] },
};

export const KIND_NAMES = new Set(
  Object.values(KIND_WORDS).flatMap(({ naming, extra }) => [...naming, ...extra]),
);
