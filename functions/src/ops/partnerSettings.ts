import {
  partnerSupportSchema,
  withoutUndefined,
  type Partner,
  type PartnerSupport,
} from '@kitna/core';
import type { Command } from 'commander';

/** The options that `partners add` and `partners set` share. `false` comes from a `--no-` flag. */
export interface PartnerSettings {
  supportPhone?: string[] | false;
  supportEmail?: string | false;
  supportUrl?: string | false;
  scheduledRides?: boolean;
}

export const addSettingsOptions = (command: Command): Command =>
  command
    .option('--support-phone <number...>', 'the support line that Help offers')
    .option('--no-support-phone', 'remove the support line')
    .option('--support-email <address>', 'the support email that Help offers')
    .option('--no-support-email', 'remove the support email')
    .option('--support-url <url>', 'the https support page that Help offers')
    .option('--no-support-url', 'remove the support page')
    .option('--scheduled-rides', 'ask it for cabs, autos and rentals booked for later')
    .option('--no-scheduled-rides', 'do not ask it for those (a new partner starts so)');

// A pasted number can carry invisible direction marks (Cf) and any kind of dash (Pd).
const PHONE_SEPARATORS = /^tel:|[\s().\p{Pd}\p{Cf}]/giu;
const BARE_DOMAIN = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

const SUPPORT_FIELDS: Record<
  keyof PartnerSupport,
  { normalize: (text: string) => string; error: string }
> = {
  phone: {
    normalize: text => text.replace(PHONE_SEPARATORS, ''),
    error: 'The support phone must be one number of 3 to 15 digits, such as 080 4000 1234.',
  },
  email: {
    normalize: text => text.replace(/^mailto:/i, ''),
    error: 'The support email must be one address, such as help@example.com.',
  },
  url: {
    normalize: text => {
      const url = BARE_DOMAIN.test(text) ? `https://${text}` : text;
      return URL.parse(url)?.href ?? url;
    },
    error: 'The support page must be an https address, such as https://example.com/help.',
  },
};

const parseSupportField = (field: keyof PartnerSupport, text: string): string | undefined => {
  const { normalize, error } = SUPPORT_FIELDS[field];
  const result = partnerSupportSchema.shape[field].safeParse(
    normalize(text.normalize('NFKC').trim()),
  );
  if (!result.success) throw new Error(error);
  return result.data;
};

/** A setting that is undefined keeps its value in `partner`. */
export const applySettings = (partner: Partner, settings: PartnerSettings): Partner => {
  const { supportPhone, supportEmail, supportUrl, scheduledRides } = settings;
  const resolveField = (field: keyof PartnerSupport, text?: string | false): string | undefined => {
    if (text === undefined) return partner.support?.[field];
    return text === false ? undefined : parseSupportField(field, text);
  };
  const support = {
    phone: resolveField('phone', supportPhone && supportPhone.join(' ')),
    email: resolveField('email', supportEmail),
    url: resolveField('url', supportUrl),
  };
  return withoutUndefined({
    ...partner,
    support: Object.values(support).some(Boolean) ? support : undefined,
    takesScheduledRides: (scheduledRides ?? partner.takesScheduledRides) || undefined,
  });
};
