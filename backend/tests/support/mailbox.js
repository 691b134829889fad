import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It has no mailbox for addresses that start with "nobody". */
export async function startMailbox() {
  const messages = [];
  let server;

  async function start(port) {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo({ address }, _session, done) {
        const unknown = Object.assign(new Error('No such mailbox'), { responseCode: 550 });
        done(address.startsWith('nobody') ? unknown : undefined);
      },
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject, text }) => {
          messages.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
          done();
        }, done);
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  }

  const port = await start(0);
  const messagesTo = (email) => messages.filter(({ to }) => to.includes(email));
  return {
    url: `smtp://127.0.0.1:${port}`,
    messagesTo,
    /** The code in the newest email to this address. */
    codeFor: (email) => /\d{6}/.exec(messagesTo(email).at(-1).subject)[0],
    stop: () => new Promise((resolve) => server.close(resolve)),
    restart: () => start(port),
  };
}
