import { parseReleaseConfig } from './releaseConfig';

const validConfig = {
  serverUrl: 'https://intake.example.org',
  primaryKeyPin: `${'A'.repeat(43)}=`,
  backupKeyPin: `${'B'.repeat(43)}=`,
  operatorName: 'Example Operator',
  privacyPolicyUrl: 'https://example.org/Privacy',
};

const unsetConfig = Object.fromEntries(Object.keys(validConfig).map(field => [field, null]));

it('returns null when every field is null', () => {
  expect(parseReleaseConfig(unsetConfig)).toBeNull();
});

it('returns a complete configuration unchanged', () => {
  expect(parseReleaseConfig(validConfig)).toEqual(validConfig);
});

it('normalizes the case, whitespace and trailing slash of serverUrl', () => {
  const config = parseReleaseConfig({ ...validConfig, serverUrl: ' HTTPS://Intake.Example.org/ ' });

  expect(config?.serverUrl).toBe('https://intake.example.org');
});

it.each(Object.keys(validConfig))('rejects a configuration in which only %s is null', field => {
  expect(() => parseReleaseConfig({ ...validConfig, [field]: null })).toThrow(
    `${field} must be a string unless every field is null, received null`,
  );
});

it.each([
  'http://intake.example.org',
  'intake.example.org',
  'https://intake.example.org/api',
  'https://user@intake.example.org',
  'https://192.0.2.10',
])('rejects the serverUrl %s', serverUrl => {
  expect(() => parseReleaseConfig({ ...validConfig, serverUrl })).toThrow(
    `serverUrl must be an HTTPS URL with a domain name and no path, received "${serverUrl}"`,
  );
});

it.each(['', 'AAAA', `sha256/${validConfig.primaryKeyPin}`])('rejects the pin "%s"', pin => {
  expect(() => parseReleaseConfig({ ...validConfig, primaryKeyPin: pin })).toThrow(
    'primaryKeyPin must be a Base64 SHA-256 hash',
  );
});

it('rejects two identical pins', () => {
  expect(() =>
    parseReleaseConfig({ ...validConfig, backupKeyPin: validConfig.primaryKeyPin }),
  ).toThrow('backupKeyPin must differ from primaryKeyPin');
});

it('rejects a blank operatorName', () => {
  expect(() => parseReleaseConfig({ ...validConfig, operatorName: ' ' })).toThrow(
    'operatorName must not be empty',
  );
});

it('rejects a privacyPolicyUrl without HTTPS', () => {
  expect(() =>
    parseReleaseConfig({ ...validConfig, privacyPolicyUrl: 'http://example.org/privacy' }),
  ).toThrow('privacyPolicyUrl must be an HTTPS URL');
});

it('names an unknown field', () => {
  expect(() => parseReleaseConfig({ ...validConfig, expirationDate: '2030-01-01' })).toThrow(
    'expirationDate',
  );
});
