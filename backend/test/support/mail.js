import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real mail server that asks for a password, until the end of test `t`. It says no to each mail
 * while `isRefusing`, and says nothing until the promise `held` resolves.
 */
export async function startMailServer(t) {
  const post = { inbox: [], isRefusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, _session, done) {
      const mail = await simpleParser(stream);
      post.inbox.push(mail);
      await post.held;
      done(post.isRefusing ? new Error(`No "${mail.subject}" for ${mail.to.text}`) : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  post.stop = () => once(smtp.server.close(), 'close');
  t.after(post.stop);

  post.smtpUrl = `smtp://log:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  post.codeFor = () => /\d{6}/.exec(post.inbox.at(-1).text)[0];
  return post;
}
