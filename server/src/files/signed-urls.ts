import { isSameSecret, sign } from '../auth/secrets';
import type { Settings } from '../settings';

type Signing = Pick<Settings, 'TOKEN_SECRET' | 'PUBLIC_URL'>;

const VALID_FOR_MS = 5 * 60_000;

function signatureOf(settings: Signing, objectKey: string, expires: string): string {
  return sign(settings.TOKEN_SECRET, 'file', `${objectKey}\n${expires}`);
}

export function signedUrlOf(settings: Signing, objectKey: string, now = Date.now()): string {
  const expires = String(now + VALID_FOR_MS);
  const query = new URLSearchParams({
    expires,
    signature: signatureOf(settings, objectKey, expires),
  });
  return `${settings.PUBLIC_URL}/files/${objectKey}?${query}`;
}

export function isValidlySigned(
  settings: Signing,
  objectKey: string,
  { expires, signature }: { expires: string; signature: string }
): boolean {
  return (
    Number(expires) > Date.now() &&
    isSameSecret(signature, signatureOf(settings, objectKey, expires))
  );
}
