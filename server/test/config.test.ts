import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://evenday:password@database.test/evenday',
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtps://mail.test',
  EMAIL_FROM: 'no-reply@evenday.test',
  PUBLIC_URL: 'https://api.evenday.test',
};

describe('parseConfig', () => {
  it('defaults to loopback, no trusted proxy and no cross-origin access', () => {
    expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({
      HOST: '127.0.0.1',
      TRUSTED_PROXY_COUNT: 0,
      CORS_ORIGINS: [],
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['AUTH_SECRET', 'a'.repeat(31)],
    ['DATABASE_URL', 'postgres://database.test/evenday'],
    ['PORT', '65536'],
    ['HOURLY_SIGN_IN_LIMIT_PER_IP', '0'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });

  it('names TURN_SECRET when TURN_URLS is set without it', () => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, TURN_URLS: 'turn:turn.example.test' })).toThrow(
      'TURN_SECRET',
    );
  });

  it('does not quote an invalid value, which can hold a password', () => {
    const environment = { ...REQUIRED_VARIABLES, DATABASE_URL: 'postgres://evenday:hunter2@database.test' };

    expect(() => parseConfig(environment)).not.toThrow('hunter2');
  });

  it.each(['HOST', 'PORT', 'REDIS_URL', 'AI_BASE_URL'])('treats an empty %s as unset', (name) => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toEqual(parseConfig(REQUIRED_VARIABLES));
  });

  it('splits and trims a comma-separated list', () => {
    const config = parseConfig({ ...REQUIRED_VARIABLES, CORS_ORIGINS: 'https://a.test, https://b.test,' });

    expect(config.CORS_ORIGINS).toEqual(['https://a.test', 'https://b.test']);
  });
});
