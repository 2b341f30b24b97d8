function getPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] || defaultPort);
}

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://postgres:postgres@127.0.0.1:5432/teian_dev';

/** Tests create and drop their own databases on the server at this address. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || DATABASE_URL;

/** The ports of `npm run dev`, by the environment variable that overrides each. */
export const PORTS = {
  API_PORT: getPort('API_PORT', 8000),
  EXPO_PORT: getPort('EXPO_PORT', 8081),
  PREVIEW_PORT: getPort('PREVIEW_PORT', 8082),
  INBOX_PORT: getPort('INBOX_PORT', 8025),
  SMTP_PORT: getPort('SMTP_PORT', 1025),
};

export const EMAIL_RETRY_DELAYS_SECONDS = [1, 5, 15];

const RAISED_RATE_LIMIT = '100000';

/** The server settings that development and the end-to-end tests share. */
export const SERVER_ENVIRONMENT = {
  SECRET_KEY: 'local-development-key-3f9c1d7e5b2a48e6',
  SMTP_HOST: '127.0.0.1',
  SMTP_SECURITY: 'none',
  SMTP_USERNAME: '',
  SMTP_PASSWORD: '',
  EMAIL_FROM: 'Teian <teian@example.com>',
  BCRYPT_COST: '4',
  SIGN_IN_FAILURE_LIMIT: RAISED_RATE_LIMIT,
  CODE_REQUEST_LIMIT: RAISED_RATE_LIMIT,
  SIGN_UP_LIMIT: RAISED_RATE_LIMIT,
  DAILY_EMAIL_LIMIT: RAISED_RATE_LIMIT,
  UNVERIFIED_DAILY_EMAIL_LIMIT: RAISED_RATE_LIMIT,
};
