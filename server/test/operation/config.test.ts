import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://floortag:secret@localhost/floortag',
  HOST: '127.0.0.1',
  PORT: '3000',
  PUBLIC_URL: 'https://floortag.example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'floortag@example.com',
  PHOTO_DIRECTORY: '/var/lib/floortag/photos',
};

describe('parseConfig', () => {
  it('trusts no proxy and logs at level info by default', () => {
    expect(parseConfig(VALID_ENVIRONMENT)).toMatchObject({ TRUST_PROXY: 0, LOG_LEVEL: 'info' });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfig(VALID_ENVIRONMENT).PUBLIC_URL).toBe('https://floortag.example.com');
  });

  it.each(Object.keys(VALID_ENVIRONMENT))('names %s as missing in an empty environment', (name) => {
    expect(() => parseConfig({})).toThrow(`${name}: Missing`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/floortag'],
    ['PORT', ''],
    ['PORT', '65536'],
    ['PUBLIC_URL', 'floortag.example.com'],
    ['SMTP_URL', 'mail.example.com:25'],
    ['MAIL_FROM', 'Floortag'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s for the value %j', (name, value) => {
    expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
  });
});
