/** Each state's name as the place files spell it, then its initials and other names. */
const STATES = [
  'Andhra Pradesh|ap',
  'Arunachal Pradesh|ar',
  'Assam|as',
  'Bihar|br',
  'Chhattisgarh|cg|chattisgarh',
  'Goa|ga',
  'Gujarat|gj|guj',
  'Haryana|hr',
  'Himachal Pradesh|hp',
  'Jammu and Kashmir|jk',
  'Jharkhand|jh',
  'Karnataka|ka|ಕರ್ನಾಟಕ',
  'Kerala|kl|കേരളം',
  'Madhya Pradesh|mp|मध्य प्रदेश',
  'Maharashtra|mh|महाराष्ट्र',
  'Manipur|mn',
  'Meghalaya|ml',
  'Mizoram|mz',
  'Nagaland|nl',
  'Odisha|od|orissa',
  'Punjab|pb',
  'Rajasthan|rj|राजस्थान',
  'Sikkim|sk',
  'Tamil Nadu|tn|தமிழ்நாடு',
  'Telangana|ts|tg|తెలంగాణ',
  'Tripura|tr',
  'Uttar Pradesh|up|उत्तर प्रदेश',
  'Uttarakhand|uk',
  'West Bengal|wb|পশ্চিমবঙ্গ',
].map(line => line.split('|'));

/** The names of these territories are read as cities, so only their initials are listed. */
const TERRITORIES = { dl: 'Delhi', ch: 'Chandigarh', py: 'Puducherry' };

const STATES_BY_KEY = new Map([
  ...STATES.flatMap(names =>
    names.map(name => [name.toLowerCase().replace(/ (and )?/g, ''), names[0] ?? ''] as const),
  ),
  ...Object.entries(TERRITORIES),
]);

export function findState(words: string[]): string | undefined {
  return STATES_BY_KEY.get(words.join(''));
}
