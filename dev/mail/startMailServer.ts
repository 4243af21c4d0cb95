import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface ReceivedCode {
  recipient: string;
  code: string;
}

export interface MailServerOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  onCode?: (receivedCode: ReceivedCode) => void;
}

export interface MailServer {
  port: number;
  close: () => Promise<void>;
}

function printCode({ recipient, code }: ReceivedCode): void {
  console.log(`Sign-in code for ${recipient}: ${code}`);
}

/** Starts an SMTP server that delivers nothing and reports the sign-in code of each message. */
export async function startMailServer(options: MailServerOptions): Promise<MailServer> {
  const { host, port, onCode = printCode } = options;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      text(stream).then((message) => {
        const [, code = ''] = /^(\d+) is your/m.exec(message) ?? [];
        for (const { address } of session.envelope.rcptTo) onCode({ recipient: address, code });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const server = smtpServer.listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
