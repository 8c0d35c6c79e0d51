import path from 'node:path';
import proxyAddr from '@fastify/proxy-addr';
import { LANGUAGES } from '@pelota/rules/language';
import { number, object, string } from 'yup';
import { StartError } from './startError.js';

const url = (...protocols) =>
  string().test(
    'url',
    ({ path: name }) =>
      `${name} must be an address that starts with ${protocols.map(each => `${each}//`).join(' or ')}`,
    value =>
      value === undefined || (URL.canParse(value) && protocols.includes(new URL(value).protocol)),
  );

function whole(least, most) {
  const message = ({ path: name }) => `${name} must be a whole number from ${least} to ${most}`;
  return number().typeError(message).integer(message).min(least, message).max(most, message);
}

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const ENVIRONMENT = object({
  HOST: string().default('127.0.0.1'),
  PORT: whole(1, 65535).default(3000),
  PUBLIC_URL: url('https:', 'http:').test(
    'origin',
    'PUBLIC_URL must have no path: give the server a host name of its own',
    value => !URL.canParse(value) || new URL(value).pathname === '/',
  ),
  DATA_DIR: string().default('./data'),
  DATABASE_URL: url('postgres:', 'postgresql:'),
  SMTP_URL: url('smtp:', 'smtps:'),
  MAIL_FROM: string(),
  FEDERATION_NAME: string().default('Pelota Federation'),
  FEDERATION_LANGUAGE: string().lowercase().default('en').oneOf(Object.keys(LANGUAGES)),
  PRIVACY_URL: url('https:', 'http:'),
  TIME_ZONE: string()
    .default('Europe/Madrid')
    .test('zone', 'TIME_ZONE must be a zone name such as Europe/Madrid', isTimeZone),
  RATE_LIMIT: whole(1, 1e12).default(6000),
  TRUST_PROXY: string().lowercase().default('loopback'),
  PAYMENT_PAGE_URL: url('https:', 'http:'),
  PAYMENT_SECRET: string().when('PAYMENT_PAGE_URL', ([page], secret) =>
    page ? secret.required('PAYMENT_PAGE_URL needs PAYMENT_SECRET too') : secret,
  ),
});

/** Off, a number of proxies in front ("true" is one), or their addresses, such as "loopback". */
function trustedProxies(value) {
  if (['off', 'false', 'no', '0'].includes(value)) return false;
  const hops = ['on', 'true', 'yes'].includes(value) ? 1 : Number(value);
  if (Number.isInteger(hops)) return (_, hop) => hop < hops;
  try {
    return proxyAddr.compile(value.split(/\s*,\s*/));
  } catch {
    throw new StartError(
      'TRUST_PROXY must be loopback, on, off, a number of proxies, or their addresses.',
    );
  }
}

/** The settings in `environment`, where an empty value counts as unset. */
export function readSettings(environment) {
  const given = Object.keys(ENVIRONMENT.fields).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  let env;
  try {
    env = ENVIRONMENT.validateSync(Object.fromEntries(given));
  } catch (error) {
    throw new StartError(`${error.message}.`);
  }
  const host = env.HOST.includes(':') ? `[${env.HOST}]` : env.HOST;
  const publicUrl = (env.PUBLIC_URL ?? `http://${host}:${env.PORT}`).replace(/\/+$/, '');
  if (!URL.canParse(publicUrl)) throw new StartError('HOST must be a host name or an IP address.');
  return {
    host: env.HOST,
    port: env.PORT,
    publicUrl,
    dataDir: path.resolve(env.DATA_DIR),
    sqliteFile: path.resolve(env.DATA_DIR, 'pelota.sqlite'),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? {
      name: env.FEDERATION_NAME,
      address: `no-reply@${new URL(publicUrl).hostname}`,
    },
    federationName: env.FEDERATION_NAME,
    language: env.FEDERATION_LANGUAGE,
    privacyUrl: env.PRIVACY_URL ?? null,
    timeZone: env.TIME_ZONE,
    rateLimit: env.RATE_LIMIT,
    trustProxy: trustedProxies(env.TRUST_PROXY),
    paymentPageUrl: env.PAYMENT_PAGE_URL,
    paymentSecret: env.PAYMENT_SECRET,
    demo: false,
  };
}
