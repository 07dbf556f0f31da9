import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailSink {
  port: number;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that reports sign-in codes and relays nothing. */
export async function startMailSink(
  onCode: (email: string, code: string) => void,
): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, finishMessage) {
      simpleParser(stream).then((mail) => {
        const code = mail.text?.match(/\b\d{6}\b/)?.[0];
        if (!code) return finishMessage(new Error('The mail contains no 6-digit code.'));
        for (const recipient of envelope.rcptTo) onCode(recipient.address, code);
        finishMessage();
      }, finishMessage);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
