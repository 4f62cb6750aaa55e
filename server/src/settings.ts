import { TimeZone } from '@fernleaf/contract/schemas';
import { z } from 'zod';

import { StartupError } from './startup-error';

const Secret = z.string().min(32, 'must have at least 32 characters');
const WebAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const PerMinute = z.coerce.number('must be a number').int().min(1);

const AddressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(text: string): boolean {
  return text.split(',').every(entry => AddressOrRange.safeParse(entry.trim()).success);
}

const Settings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: WebAddress.transform(url => url.replace(/\/$/, '')),
  TRUSTED_PROXIES: z.string().refine(isAddressList, 'must be IP addresses or ranges').optional(),
  TOKEN_SECRET: Secret,
  BACK_OFFICE_KEY: Secret,
  WEB_CAMPUS_KEY: Secret,
  OIDC_ISSUER: z.url({ protocol: /^https$/, error: 'must be an https address' }),
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  INSTITUTION_NAME: z.string(),
  CAMPUS_TIME_ZONE: TimeZone,
  WEB_CAMPUS_URL: WebAddress,
  FILES_DIR: z.string().optional(),
  S3_ENDPOINT: WebAddress.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  PUSH_RELAY_URL: WebAddress,
  ASSISTANT_MODEL_URL: WebAddress.optional(),
  ASSISTANT_MODEL: z.string().default('default'),
  STUDENT_CALLS_PER_MINUTE: PerMinute.default(3_000),
  ADDRESS_CALLS_PER_MINUTE: PerMinute.default(30_000),
  INSTITUTION_CALLS_PER_MINUTE: PerMinute.default(300_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type Settings = z.infer<typeof Settings>;

type Environment = Record<string, string | undefined>;

const S3_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const SECRETS = ['TOKEN_SECRET', 'BACK_OFFICE_KEY', 'WEB_CAMPUS_KEY'];

function fileStoreProblems(given: Environment): string[] {
  const wantsS3 = S3_SETTINGS.some(name => given[name]);
  if (wantsS3 && given.FILES_DIR) return ['FILES_DIR and the S3_ settings exclude each other'];
  if (wantsS3) return S3_SETTINGS.filter(name => !given[name]).map(name => `${name} is missing`);
  return given.FILES_DIR ? [] : ['FILES_DIR is missing (or give the S3_ settings)'];
}

function sharedSecretProblems(given: Environment): string[] {
  const secrets = SECRETS.flatMap(name => given[name] ?? []);
  return new Set(secrets).size < secrets.length ? [`${SECRETS.join(', ')} must all differ`] : [];
}

export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = Settings.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${name in given ? message : 'is missing'}`;
    }),
    ...fileStoreProblems(given),
    ...sharedSecretProblems(given),
  ];
  if (data && problems.length === 0) return data;
  throw new StartupError(
    ['The server cannot start with these settings:', ...problems].join('\n- ')
  );
}
