import fc from 'fast-check';
import { expect, it } from 'vitest';
import { publicKeyOf, signerOf } from '../../../dev/ondc/keys';
import {
  createAuthorization,
  isCurrent,
  isSignedBy,
  readSignature,
  readSigningKey,
  buildSigningString,
} from '../../../functions/src/partners/ondc/network/signing';

const NOW = 1_800_000_000_000;
const SELLER = 'seller.example/rides';
const [signer, publicKey] = [signerOf(SELLER), publicKeyOf(SELLER)];
const signatureOf = (body: Buffer) =>
  readSignature(createAuthorization(body, signer, NOW)) ?? expect.unreachable();

it("signs three lines, the last with the body's BLAKE2b-512", () => {
  // The digest of "abc" in RFC 7693 begins BA 80 A5 3F 98 1C.
  expect(buildSigningString(Buffer.from('abc'), 1, 2)).toMatch(
    /^\(created\): 1\n\(expires\): 2\ndigest: BLAKE-512=uoClP5gc\S{80}$/,
  );
});

it('verifies the exact bytes, times and key, and nothing else', () => {
  const otherKey = publicKeyOf('other.example');
  fc.assert(
    fc.property(fc.json(), json => {
      const body = Buffer.from(json);
      const signature = signatureOf(body);
      expect(isSignedBy(publicKey, signature, body)).toBe(true);
      expect(isSignedBy(publicKey, signature, Buffer.from(`${json} `))).toBe(false);
      expect(isSignedBy(publicKey, { ...signature, expires: signature.expires + 1 }, body)).toBe(
        false,
      );
      expect(isSignedBy(otherKey, signature, body)).toBe(false);
    }),
  );
});

it('holds for five minutes, and from a clock a minute ahead', () => {
  const signature = signatureOf(Buffer.from('{}'));
  expect([-61, -60, 300, 301].map(seconds => isCurrent(signature, NOW + seconds * 1000))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('reads a header with spaces and bare numbers', () => {
  expect(
    readSignature(
      'Signature keyId="a.example/b|7|ed25519", created=1, expires="2", signature="c2ln=="',
    ),
  ).toEqual({
    subscriberId: 'a.example/b',
    keyId: '7',
    created: 1,
    expires: 2,
    value: 'c2ln==',
  });
});

it.each([
  '',
  'Bearer abc',
  'Signature keyId="a|b|rsa",created="1",expires="2",signature="x"',
  'Signature keyId="a|b|ed25519",created="1",signature="x"',
])('finds no signature in %j', header => expect(readSignature(header)).toBeUndefined());

it('says what is wrong with a signing key', () => {
  expect(() => readSigningKey('c2hvcnQ=')).toThrow('64 bytes');
});
