import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TableError } from '../../../functions/src/places/csvTable';
import { readPlaceFile } from '../../../functions/tools/places/placeFile';
import { writeTempCsv } from './tempFiles';

const HEADER = 'name,aliases,kind,lat,lng,state,pincode,importance,source,approx';
const ROW = 'Majestic,KBS|मैजेस्टिक,bus_station,12.9775,77.5725,Karnataka,560009,80,survey,1';
const CLEAN = `${HEADER}\n${ROW}\n`;
const MAJESTIC = {
  name: 'Majestic',
  aliases: ['KBS', 'मैजेस्टिक'],
  kind: 'bus_station',
  lat: 12.9775,
  lng: 77.5725,
  state: 'Karnataka',
  pincode: '560009',
  importance: 80,
  source: 'survey',
  approx: true,
};

const reversed = (line: string): string => line.split(',').reverse().join(',');
const fullWidth = (line: string): string =>
  line.replace(/[\w.|]/g, sign => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

describe('a place file', () => {
  it.each<[string, string | Buffer]>([
    ['nothing unusual', CLEAN],
    ['a byte order mark', `\ufeff${CLEAN}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    ['CRLF', `Title\r\n${HEADER}\r\n${ROW}\r\n`],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'its own headings',
      `Name,ALIAS,Kind,Latitude,Longitude,State,PIN Code,Importance,Source,Approx.\n${ROW}`,
    ],
    ['columns in another order', `${reversed(HEADER)}\n${reversed(ROW)}`],
    ['a column of notes', `${HEADER},notes\n${ROW},checked`],
    ['title rows', `Our places, by "name"\n\n${CLEAN}`],
    ['blank rows', `${HEADER}\n\n,,,,,,,,,\n${ROW}\n  \n`],
    ['a repeated header', `${CLEAN}${HEADER}\n`],
    ['padded cells', CLEAN.replace(/[,|]/g, ' $&\u00a0')],
    ['a PIN code saved as a decimal', CLEAN.replace('560009', '560009.0')],
    ['a spaced PIN code', CLEAN.replace('560009', '560 009')],
    ['a PIN code with a thousands mark', CLEAN.replace('560009', '560.009')],
    ['full-width cells', `${HEADER}\n${fullWidth(ROW)}`],
    ['full-width headings', `${fullWidth(HEADER)}\n${ROW}`],
    ['TRUE for a flag', CLEAN.replace('survey,1', 'survey,TRUE')],
    ['yes for a flag', CLEAN.replace('survey,1', 'survey,yes')],
    ['a kind written as words', CLEAN.replace('bus_station', 'Bus Station.')],
  ])('reads the same with %s', (_, contents) => {
    expect(readPlaceFile(writeTempCsv(contents))).toEqual([MAJESTIC]);
  });

  it('needs only a name and a point', () => {
    const defaults = { aliases: [], kind: 'landmark', state: '', pincode: '', importance: 50 };
    expect(readPlaceFile(writeTempCsv('name,@lat,@lon\nMajestic,12.9775,77.5725'))).toEqual([
      { ...MAJESTIC, ...defaults, source: '', approx: false },
    ]);
  });

  it.each<[string, string | Buffer]>([
    [', row 2: lat 77.5725 and lng 12.9775 are swapped', CLEAN.replace('lat,lng', 'lng,lat')],
    [', row 2: the point 51.5, -0.12 is outside India', 'name,lat,lng\nLondon,51.5,-0.12'],
    [', row 5: lat "n/a" is not a number', `Title\n${CLEAN}\n${ROW.replace('12.9775', 'n/a')}`],
    [', row 2: name is empty', CLEAN.replace('Majestic', '')],
    [', row 2: pincode "5600" is not a six-digit PIN code', CLEAN.replace('560009', '5600')],
    [', row 2: importance "800" is not from 1 to 100', CLEAN.replace(',80,', ',800,')],
    [', row 2: approx "maybe" is not 1, 0', CLEAN.replace('survey,1', 'survey,maybe')],
    [', row 2: more cells than the header has', 'name,lat,lng\nGate 2, ITPL,12.98,77.73'],
    [', row 3: Quote Not Closed', `${CLEAN}"${ROW}`],
    [', row 1: the header has no column for lng', 'name,lat\nMajestic,12.9'],
    [', row 1: the header has two columns for lat', 'name,lat,latitude,lng\nA,12,13,77'],
    [', row 2: "Caf\ufffd" is not UTF-8', Buffer.from('name,lat,lng\nCafé,12,77', 'latin1')],
    [': is not CSV text', 'PK\u0003\u0004\u0000'],
    [': is empty', '\r\n'],
    [': has no rows under its header', HEADER],
  ])('is refused with "table.csv%s"', (message, contents) => {
    expect(() => readPlaceFile(writeTempCsv(contents))).toThrow(`table.csv${message}`);
  });

  it('is named when it does not exist', () => {
    expect(() => readPlaceFile('absent.csv')).toThrow('absent.csv: cannot be read');
  });

  it('gives back whatever a spreadsheet saved', () => {
    const place = fc.record({
      name: fc.stringMatching(/^[A-Z]([a-zक-घ,;"'|=] ?){0,12}[a-z]$/),
      lat: fc.integer({ min: 80_000, max: 350_000 }).map(n => n / 10_000),
      lng: fc.integer({ min: 690_000, max: 970_000 }).map(n => n / 10_000),
    });
    const dialect = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
      decimalMark: fc.constantFrom('.', ','),
      encoding: fc.constantFrom('utf8', 'utf16le'),
      title: fc.constantFrom([], [['Places'], []]),
    });
    fc.assert(
      fc.property(fc.array(place, { minLength: 1 }), dialect, (places, how) => {
        const quote = (cell: string | number): string =>
          `"${String(cell).replace('.', how.decimalMark).replaceAll('"', '""')}"`;
        const text = [...how.title, ['name', 'lat', 'lng'], ...places.map(Object.values)]
          .map(cells => cells.map(quote).join(how.delimiter))
          .join(how.lineEnd);
        const file = writeTempCsv(Buffer.from(`\ufeff${text}`, how.encoding));
        expect(readPlaceFile(file)).toMatchObject(places);
      }),
    );
  });

  it('yields points in India or a TableError, however it is damaged', () => {
    fc.assert(
      fc.property(fc.nat(CLEAN.length), fc.nat(9), fc.string(), (at, cut, rubbish) => {
        const file = writeTempCsv(CLEAN.slice(0, at) + rubbish + CLEAN.slice(at + cut));
        try {
          return readPlaceFile(file).every(({ lat, lng }) => lat >= 6 && lng >= 68);
        } catch (error) {
          return error instanceof TableError;
        }
      }),
    );
  });
});
