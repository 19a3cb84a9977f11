import { simpleParser } from 'mailparser';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from './inboxClient';
import { closeHttpServer, getLocalUrl, listenOnLoopback } from './ports';

const MAXIMUM_MESSAGE_COUNT = 200;

export interface MailInbox {
  smtpPort: number;
  /** Answers every request with the received messages as JSON. */
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that keeps the latest messages in memory and delivers none. */
export async function startMailInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<MailInbox> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const message = {
          id: (messages[0]?.id ?? 0) + 1,
          recipients: session.envelope.rcptTo.map(recipient => recipient.address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          attachmentNames: mail.attachments.map(attachment => attachment.filename ?? ''),
          receivedAt: new Date().toISOString(),
        };
        messages.unshift(message);
        messages.splice(MAXIMUM_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`SMTP connection failed: ${error.message}`));

  const httpServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages));
  });

  return {
    smtpPort: await listenOnLoopback(smtpServer.server),
    url: getLocalUrl(await listenOnLoopback(httpServer)),
    async stop() {
      await new Promise<void>(resolve => smtpServer.close(resolve));
      await closeHttpServer(httpServer);
    },
  };
}
