import { expect, it } from 'vitest';
import { addPartner, setPartner } from '../../../functions/src/ops/partners';
import { applySettings, type PartnerSettings } from '../../../functions/src/ops/partnerSettings';
import { aPartner } from '../support/samples';

const PARTNER = aPartner('metro');
const SUPPORT = { phone: '08040001234', email: 'help@metro.example' };
const CONFIGURED = { ...PARTNER, support: SUPPORT, takesScheduledRides: true };
const CATALOG = { cities: [], partners: [CONFIGURED], malformed: new Map() };

it.each<[PartnerSettings, object]>([
  [{ supportPhone: ['(080)', '4000-1234'] }, { phone: '08040001234' }],
  [{ supportPhone: ['\u202a+91 98765 43210\u202c'] }, { phone: '+919876543210' }],
  [{ supportPhone: ['tel:1800–123–4567'] }, { phone: '18001234567' }],
  [{ supportEmail: ' mailto:help@metro.example ' }, { email: 'help@metro.example' }],
  [{ supportUrl: 'metro.example/help' }, { url: 'https://metro.example/help' }],
  [{ supportUrl: 'HTTPS://Metro.example/a b' }, { url: 'https://metro.example/a%20b' }],
])('reads %j', (settings, support) => {
  expect(applySettings(PARTNER, settings)).toEqual({ ...PARTNER, support });
});

it.each<[PartnerSettings, string]>([
  [{ supportPhone: ['1800', 'METRO'] }, 'The support phone must be one number'],
  [{ supportPhone: ['9876543210,', '9876543211'] }, 'The support phone must be one number'],
  [{ supportEmail: 'help@metro.example?bcc=a@b.example' }, 'The support email must be one address'],
  [{ supportUrl: 'http://metro.example' }, 'The support page must be an https address'],
  [{ supportUrl: 'javascript:alert(1)' }, 'The support page must be an https address'],
])('refuses %j', (settings, message) => {
  expect(() => applySettings(PARTNER, settings)).toThrow(message);
});

it('removes the settings that are negated', () => {
  const settings = { supportPhone: false, supportEmail: false, scheduledRides: false } as const;
  expect(applySettings(CONFIGURED, settings)).toStrictEqual(PARTNER);
});

it('plans no change for a value that is already set', () => {
  expect(setPartner(['metro'], { scheduledRides: true })(CATALOG)).toEqual([]);
});

it('refuses "partners set" with no option', () => {
  expect(() => setPartner(['metro'], {})(CATALOG)).toThrow('Give at least one option');
});

it('keeps the settings of a partner that is replaced', () => {
  const [change] = addPartner({ ...PARTNER, name: 'Metro' }, { replace: true })(CATALOG);
  expect(change?.fields).toEqual({ ...CONFIGURED, name: 'Metro' });
});
