import { LIMITS } from '@/types/limits.generated';

import { isValidEmail } from './fieldSchemas';
import { createSearchIndex } from './search';
import { normalizeEmail, normalizeLine, normalizeText, truncateText } from './text';

export const MAX_ASSIGNEE_COUNT = LIMITS.ActionItemCreate.assignees.maxItems;
export const MAX_ASSIGNEE_NAME_LENGTH = LIMITS.AssigneeInput.name.maxLength;

export interface Assignee {
  email: string;
  name: string | null;
}

/** The state of the assignee field: its chips, and the text that is not a chip yet. */
export interface AssigneeList {
  entries: Assignee[];
  text: string;
}

const ENTRY_PATTERN = new RegExp(
  [
    // From a mail client: `Novak, Sara <sara@example.com>`
    /([^@<>]*)<([^<>]*)>/.source,
    // From a spreadsheet row: `Sara Novak sara@example.com`, with or without the name
    /((?:[^\s,@<>]*\s)*)([^\s,@<>]*@[^\s,<>]*)/.source,
    // Anything else, up to the next comma
    /[^,]+/.source,
  ].join('|'),
  'g',
);

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,"'“”([•-]+|[\s,"'“”)\]:]+$/g, '');
}

/** Removes a separator that was typed after the previous address had become an entry. */
export function trimLeadingSeparators(text: string): string {
  return text.replace(/^[\s,;]+/, '');
}

/** Returns each entry of a typed or pasted list, with a null `assignee` when it is not valid. */
function parseEntries(text: string): { source: string; assignee: Assignee | null }[] {
  return normalizeText(text)
    .split(/[;\n]/)
    .flatMap((line) => Array.from(line.matchAll(ENTRY_PATTERN)))
    .map((match) => {
      const address = trimPunctuation(normalizeEmail(match[2] ?? match[4] ?? ''));
      const email = address.replace(/^mailto:|\.$/g, '');
      const name = trimPunctuation(normalizeLine(match[1] ?? match[3] ?? ''));
      const assignee = { email, name: truncateText(name, MAX_ASSIGNEE_NAME_LENGTH) || null };
      return { source: trimPunctuation(match[0]), assignee: isValidEmail(email) ? assignee : null };
    })
    .filter(({ source }) => source !== '');
}

/** Turns `text` into entries. What is invalid or over the limit stays in `text`, with an error. */
export function commitAssigneeText(list: AssigneeList): { list: AssigneeList; error?: string } {
  const entriesByEmail = new Map(list.entries.map((entry) => [entry.email, entry]));
  const rejectedSources: string[] = [];
  let error: string | undefined;

  for (const { source, assignee } of parseEntries(list.text)) {
    if (assignee === null) {
      rejectedSources.push(source);
      error ??= `“${truncateText(source, 40)}” is not an email address.`;
    } else if (!entriesByEmail.has(assignee.email) && entriesByEmail.size >= MAX_ASSIGNEE_COUNT) {
      rejectedSources.push(source);
      error ??= `An action item can have up to ${MAX_ASSIGNEE_COUNT} assignees.`;
    } else {
      const name = entriesByEmail.get(assignee.email)?.name ?? assignee.name;
      entriesByEmail.set(assignee.email, { email: assignee.email, name });
    }
  }
  const entries = Array.from(entriesByEmail.values());
  return { list: { entries, text: rejectedSources.join('; ') }, error };
}

/**
 * Tells whether an edit ended an address or pasted a list. A valid address alone is not enough:
 * `sara@example.co` may be on its way to `.com`.
 */
export function isAssigneeTextComplete(previousText: string, text: string): boolean {
  const addedLength = text.length - previousText.length;
  const hasEndedAddress = /@[^\s,;>]+[\s,;>]+$/.test(text);
  const hasSeveralAddresses = text.indexOf('@') !== text.lastIndexOf('@');
  return (addedLength > 0 && hasEndedAddress) || (addedLength > 1 && hasSeveralAddresses);
}

const assigneeIndex = createSearchIndex<Assignee>(({ email, name }) => `${name ?? ''} ${email}`);

/** Returns the earlier assignees that match the typed text and are not entries already. */
export function filterSuggestions(knownAssignees: Assignee[], list: AssigneeList): Assignee[] {
  const isMatch = assigneeIndex.createMatcher(list.text);
  return knownAssignees.filter(
    (assignee) => !list.entries.some(({ email }) => email === assignee.email) && isMatch(assignee),
  );
}
