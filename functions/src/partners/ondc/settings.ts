import * as z from 'zod';

/** Who Kitna is on the network, and where the network is. */
export interface OndcSettings {
  subscriberId: string;
  subscriberUrl: string;
  keyId: string;
  gatewayUrl: string;
  registryUrl: string;
  /** The registry's X25519 key, with which it encrypts the joining challenge. */
  registryPublicKey: string;
  /** The id of the request by which Kitna joins. */
  requestId: string;
  termsUrl: string;
  courtJurisdiction: string;
}

export interface OndcConfig extends OndcSettings {
  /** Functions, because a secret has its value only while a function runs. */
  signingKey: () => string;
  encryptionKey: () => string;
}

const text = z.string('is missing').trim().min(1, 'is missing');
const identifier = text.pipe(
  z.string().regex(/^[\w./-]+$/, 'may hold only letters, digits and . / _ -'),
);
const httpsUrl = text.pipe(z.url({ protocol: /^https$/, error: 'is not an https address' }));

const environmentSchema = z.object({
  ONDC_SUBSCRIBER_ID: identifier,
  ONDC_SUBSCRIBER_URL: httpsUrl,
  ONDC_KEY_ID: identifier,
  ONDC_GATEWAY_URL: httpsUrl,
  ONDC_REGISTRY_URL: httpsUrl,
  ONDC_REGISTRY_PUBLIC_KEY: text,
  ONDC_REQUEST_ID: text,
  ONDC_TERMS_URL: httpsUrl,
  ONDC_COURT_JURISDICTION: text,
});

export const readSettings = (
  environment: Record<string, string | undefined>,
): { settings: OndcSettings } | { problems: string[] } => {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error)
    return { problems: error.issues.map(({ path, message }) => `${path.join()} ${message}`) };
  return {
    settings: {
      subscriberId: data.ONDC_SUBSCRIBER_ID,
      subscriberUrl: data.ONDC_SUBSCRIBER_URL,
      keyId: data.ONDC_KEY_ID,
      gatewayUrl: data.ONDC_GATEWAY_URL,
      registryUrl: data.ONDC_REGISTRY_URL,
      registryPublicKey: data.ONDC_REGISTRY_PUBLIC_KEY,
      requestId: data.ONDC_REQUEST_ID,
      termsUrl: data.ONDC_TERMS_URL,
      courtJurisdiction: data.ONDC_COURT_JURISDICTION,
    },
  };
};
