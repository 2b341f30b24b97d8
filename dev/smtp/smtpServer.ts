import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Inbox } from './Inbox';

function createTemporaryFailure(): Error {
  return Object.assign(new Error('The failure switch is on'), { responseCode: 451 });
}

export function createSmtpServer(inbox: Inbox): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(inbox.recordDeliveryAttempt(address) ? null : createTemporaryFailure());
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) {
          inbox.messages.push({
            recipient: address,
            from: mail.from?.text ?? '',
            replyTo: mail.replyTo?.text ?? '',
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || '',
            receivedAt: new Date().toISOString(),
          });
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects in mid-session emits an error, which would end the process.
  return server.on('error', (error) => console.warn(`SMTP stand-in: ${error.message}`));
}
