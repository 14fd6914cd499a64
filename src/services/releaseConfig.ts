import { z } from 'zod/v3';

// React Native's URL class accepts malformed input, so patterns validate the URLs.
const HTTPS_ORIGIN_PATTERN = /^https:\/\/([a-z0-9-]+\.)+[a-z][a-z0-9-]+(:\d{1,5})?\/?$/;
const HTTPS_URL_PATTERN = /^https:\/\/([a-z0-9-]+\.)+[a-z][a-z0-9-]+(:\d{1,5})?([/?#]\S*)?$/i;
const BASE64_SHA256_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

const requiredString = z.string({ message: 'must be a string unless every field is null' }).trim();

const keyPin = requiredString.regex(
  BASE64_SHA256_PATTERN,
  'must be a Base64 SHA-256 hash of 44 characters, without a prefix',
);

const releaseConfigSchema = z
  .object({
    serverUrl: requiredString
      .toLowerCase()
      .regex(HTTPS_ORIGIN_PATTERN, 'must be an HTTPS URL with a domain name and no path')
      .transform(url => url.replace(/\/$/, '')),
    primaryKeyPin: keyPin,
    backupKeyPin: keyPin,
    operatorName: requiredString.min(1, 'must not be empty'),
    privacyPolicyUrl: requiredString.regex(HTTPS_URL_PATTERN, 'must be an HTTPS URL'),
  })
  .strict()
  .refine(config => config.primaryKeyPin !== config.backupKeyPin, {
    path: ['backupKeyPin'],
    message: 'must differ from primaryKeyPin',
  });

export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

/** Returns null if every field is null. Throws if the fields are incomplete or malformed. */
export function parseReleaseConfig(json: Record<string, unknown>): ReleaseConfig | null {
  if (Object.values(json).every(value => value === null)) {
    return null;
  }
  const result = releaseConfigSchema.safeParse(json);
  if (!result.success) {
    const details = result.error.issues.map(({ path: [field], message }) =>
      field === undefined
        ? message
        : `${field} ${message}, received ${JSON.stringify(json[field])}`,
    );
    throw new Error(['release.config.json is invalid:', ...details].join('\n  '));
  }
  return result.data;
}
