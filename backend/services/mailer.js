import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';

const MAILS = {
  en: (code, minutes) => ({
    sender: 'Baby Log',
    subject: `${code} is your Baby Log code`,
    text: `Your Baby Log sign-in code is ${code}.

Enter it in the app within ${minutes} minutes, and don't share it with anyone.
If you didn't ask for it, you can ignore this email.
`,
  }),
  ko: (code, minutes) => ({
    sender: '베이비로그',
    subject: `[베이비로그] 인증 코드 ${code}`,
    text: `베이비로그 인증 코드: ${code}

${minutes}분 안에 앱에 입력해 주세요. 다른 사람에게는 알려 주지 마세요.
직접 요청하지 않았다면 이 메일은 무시해도 괜찮아요.
`,
  }),
};

// A mail server that is down shows within seconds. One that has answered may take its time.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 60_000 };

/**
 * `sendCode` fails if the mail does. A parent is waiting for the answer, so after `mailWaitMs` it
 * resolves, and the mail goes on being sent.
 */
export function createMailer(config, log) {
  const { smtpUrl, mailFrom } = config;
  if (!smtpUrl) {
    return {
      sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
    };
  }
  const transport = nodemailer.createTransport({ ...TIMEOUTS, url: smtpUrl });

  async function send({ email, code, language, minutes }) {
    const { sender, ...mail } = MAILS[language](code, minutes);
    const from = { name: mailFrom.name || sender, address: mailFrom.address };
    try {
      await transport.sendMail({ from, to: email, ...mail });
    } catch (error) {
      // A mail server's answer can quote the recipient or the subject.
      const reason = error.message.replaceAll(email, '…').replaceAll(code, '…');
      log.error({ reason }, 'Mail failed');
      throw error;
    }
  }

  return {
    sendCode: (mail) => Promise.race([send(mail), sleep(config.mailWaitMs, null, { ref: false })]),
  };
}
