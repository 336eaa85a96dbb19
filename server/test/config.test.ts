import { expect, it } from 'vitest';
import { parseServerEnvironment } from '#config.js';

const REQUIRED_VARIABLES = {
  DATA_DIRECTORY: 'data',
  SECRET_KEY: 'a-secret-key-of-sufficient-length',
  SMS_GATEWAY_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  EMAIL_FROM: 'Wislet <shop@wislet.test>',
};

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  expect(() => parseServerEnvironment({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name} is required`);
});

it('listens on loopback and trusts a local proxy by default', () => {
  expect(parseServerEnvironment(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: 'loopback',
  });
});

it('trusts no proxy by default on another address', () => {
  expect(parseServerEnvironment({ ...REQUIRED_VARIABLES, HOST: '0.0.0.0' }).TRUST_PROXY).toBe(false);
});

it.each([
  ['1', 1],
  ['true', true],
  ['false', false],
  ['loopback', 'loopback'],
])('reads TRUST_PROXY=%s as Express expects it', (value, expected) => {
  expect(parseServerEnvironment({ ...REQUIRED_VARIABLES, TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});
