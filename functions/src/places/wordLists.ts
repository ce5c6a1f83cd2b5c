/** Words that stand for each other: abbreviations, numerals and Hindi. */
export const SYNONYMS: string[][] = [
  'road rd marg salai मार्ग रोड',
  'street st',
  'saint st',
  'station stn sta स्टेशन स्थानक',
  'railway rly rail train रेलवे',
  'junction jn jct jnc',
  'terminal terminus t',
  'airport एयरपोर्ट हवाईअड्डा विमानतळ',
  'international intl',
  'stand adda depot अड्डा',
  'sector sec sect',
  'phase ph',
  'block blk',
  'nagar ngr ng',
  'colony col',
  'layout lyt',
  'extension ext extn',
  'cantonment cantt cant',
  'market mkt bazaar bazar',
  'square sq chowk chauraha circle',
  'hospital hospitals hosp अस्पताल',
  'university univ vishwavidyalaya विश्वविद्यालय',
  'college clg',
  'government govt',
  'centre center',
  'garden gardens gdn',
  'temple mandir मंदिर',
  'fort qila kila किला',
  'lake jheel talab झील',
  'new नई नया न्यू',
  'old purani पुरानी',
  'east e पूर्व',
  'west w पश्चिम',
  'sri shri shree sree',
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

/** What riders put around a name without meaning it as part of the name. */
export const FILLER_WORDS = new Set('near opp opposite behind the of in at to no'.split(' '));

interface KindWords {
  /** One of these alone asks for the nearest important place of the kind. */
  naming: string[];
  /** These may be added to the name of any place of the kind. */
  extra: string[];
}

export const KIND_WORDS: Record<string, KindWords> = {
  airport: { naming: ['airport'], extra: ['international', 'domestic', 'terminal'] },
  rail_station: { naming: ['railway', 'station'], extra: ['junction', 'terminal', 'local'] },
  metro_station: { naming: ['metro'], extra: ['station'] },
  station: { naming: ['metro'], extra: ['station'] },
  bus_station: { naming: ['bus', 'isbt'], extra: ['stand', 'station', 'stop', 'terminal'] },
  bus_stop: { naming: ['bus'], extra: ['stop', 'stand'] },
  hospital: { naming: ['hospital'], extra: [] },
  mall: { naming: ['mall'], extra: ['shopping'] },
  college: { naming: ['college', 'university'], extra: ['campus'] },
  business_park: { naming: [], extra: ['tech', 'it', 'business', 'park'] },
  worship: { naming: [], extra: ['temple'] },
  junction: { naming: [], extra: ['junction', 'signal', 'circle', 'flyover'] },
};

export const KIND_NAMES = new Set(
  Object.values(KIND_WORDS).flatMap(({ naming, extra }) => [...naming, ...extra]),
);
