import { waitUntil } from '../waitUntil';

export const FAILURE_MODES = ['never', 'four-times', 'always'] as const;
export type FailureMode = (typeof FAILURE_MODES)[number];

const MAX_FAILURES: Record<FailureMode, number> = { never: 0, 'four-times': 4, always: Infinity };

export interface Message {
  recipient: string;
  from: string;
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

/** The messages that the SMTP stand-in accepted, and its failure switch. */
export class Inbox {
  readonly messages: Message[] = [];
  failureMode: FailureMode = 'never';
  readonly failureCounts = new Map<string, number>();
  private readonly recipientFailureModes = new Map<string, FailureMode>();

  /** Sets the mode for one `recipient`, or without one for all, and resets the failure count. */
  setFailureMode(mode: FailureMode, recipient?: string): void {
    if (recipient) {
      this.recipientFailureModes.set(recipient, mode);
      this.failureCounts.delete(recipient);
    } else {
      this.failureMode = mode;
      this.recipientFailureModes.clear();
      this.failureCounts.clear();
    }
  }

  /** Returns whether the attempt is accepted, and counts it when it is not. */
  recordDeliveryAttempt(recipient: string): boolean {
    const mode = this.recipientFailureModes.get(recipient) ?? this.failureMode;
    const failureCount = this.failureCounts.get(recipient) ?? 0;
    if (failureCount >= MAX_FAILURES[mode]) return true;
    this.failureCounts.set(recipient, failureCount + 1);
    return false;
  }

  getMessages(recipient: string): Message[] {
    return this.messages.filter((message) => message.recipient === recipient);
  }

  /** Resolves with the newest message to `recipient` whose subject matches. */
  waitForMessage(recipient: string, subject = /./): Promise<Message> {
    return waitUntil(`a message with recipient=${recipient} subject=${subject}`, () =>
      this.getMessages(recipient).findLast((message) => subject.test(message.subject)),
    );
  }

  deleteMessages(): void {
    this.messages.length = 0;
  }
}

/** Returns the verification or reset code of `message`. */
export function extractCode(message: Message): string {
  const [code] = /\b\d{8}\b/.exec(message.text) ?? [];
  if (!code) throw new Error(`No 8-digit code in the message with subject=${message.subject}`);
  return code;
}

/** Returns the first URL in the text of `message`. */
export function extractLink(message: Message): string {
  const [url] = /https?:\/\/\S+/.exec(message.text) ?? [];
  if (!url) throw new Error(`No URL in the message with subject=${message.subject}`);
  return url;
}
