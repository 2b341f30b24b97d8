import { ASSIGNEE_LOGIN, FACILITATOR_LOGIN } from '../testLogins';

export const MAYA = { name: FACILITATOR_LOGIN.displayName, email: FACILITATOR_LOGIN.email };
export const SARA = { name: ASSIGNEE_LOGIN.displayName, email: ASSIGNEE_LOGIN.email };
export const DEV = { name: 'Dev Rao', email: 'dev.rao@example.com' };
export const JO = { name: 'Jo Park', email: 'jo.park@example.com' };
export const LENA = { name: 'Lena Koch', email: 'lena.koch@example.com' };
export const TOM = { name: 'Tom Adeyemi', email: 'tom.adeyemi@example.com' };

/** The seed refuses mail to this address, so that one card shows "Email not delivered". */
export const UNREACHABLE_ASSIGNEE = { name: 'Omar Haddad', email: 'omar.haddad@example.com' };
