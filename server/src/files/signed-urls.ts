import { isSameSecret, sign } from '../auth/secrets';
import type { Settings } from '../settings';

const VALID_FOR_MS = 5 * 60_000;

function signatureOf(settings: Settings, objectKey: string, expires: string): string {
  return sign(settings.TOKEN_SECRET, 'file', `${objectKey}\n${expires}`);
}

export function signedUrlOf(settings: Settings, objectKey: string, now = Date.now()): string {
  const expires = String(now + VALID_FOR_MS);
  const query = new URLSearchParams({
    expires,
    signature: signatureOf(settings, objectKey, expires),
  });
  return `${settings.PUBLIC_URL}/files/${objectKey}?${query}`;
}

export function isValidlySigned(
  settings: Settings,
  objectKey: string,
  { expires, signature }: { expires: string; signature: string }
): boolean {
  return (
    Number(expires) > Date.now() &&
    isSameSecret(signature, signatureOf(settings, objectKey, expires))
  );
}
