/** Whole names only: "New Town" and "Park Street" are made of such words and are real places. */
const GENERIC_NAMES = new Set(
  `aerodrome, air force, air port, airport, apartment, apartments, bank, bazaar, bazar, block,
  building, bus stand, bus station, bus stop, camp area, campus, cantonment, central, church, city,
  collectorate, college, colony, court, district court, east, engineering college, extension,
  factory, gate, hospital, hostel, hotel, house, industrial area, industrial estate, main road,
  mall, market, masjid, medical college, mosque, north, office, park, phase, police line,
  police lines, police station, post office, power house, railway gate, railway station,
  road, school, sector, service road,
  south, station, temple, tower, town, township, university, village, west`.split(/,\s+/),
);

/** "12", "B", "Tower 3", "Block C2" or "A Wing". */
const BUILDING_LABEL =
  /^((block|tower|wing|building|gate|plot|house)( no)? )?([a-z]|[a-z]? ?\d+ ?[a-z]?)( (block|tower|wing))?$/;

/** For these kinds a label is the name: "C Block" or "560034". */
const LABELLED_KINDS = new Set(['locality', 'pincode']);

/** Whether `name` says only what kind of place it is, as "Sector", "Bank" and "Tower B" do. */
export function isGenericName(name: string, kind: string): boolean {
  const text = (name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join(' ');
  if (!text || GENERIC_NAMES.has(text)) return true;
  return !LABELLED_KINDS.has(kind) && BUILDING_LABEL.test(text);
}
