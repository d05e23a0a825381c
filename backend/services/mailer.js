import nodemailer from 'nodemailer';

const MAILS = {
  en: (code, minutes) => ({
    subject: `${code} is your Baby Log code`,
    text: `Your Baby Log sign-in code is ${code}.

Enter it in the app within ${minutes} minutes, and don't share it with anyone.
If you didn't ask for it, you can ignore this email.
`,
  }),
  ko: (code, minutes) => ({
    subject: `[베이비로그] 인증 코드 ${code}`,
    text: `베이비로그 인증 코드: ${code}

${minutes}분 안에 앱에 입력해 주세요. 다른 사람에게는 알려 주지 마세요.
직접 요청하지 않았다면 이 메일은 무시해도 괜찮아요.
`,
  }),
};

// A parent is waiting for the answer, and nodemailer's own timeouts run to minutes.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) {
    return {
      sendCode: async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
    };
  }
  const transport = nodemailer.createTransport({ ...TIMEOUTS, url: smtpUrl });
  return {
    sendCode: ({ email, code, language, minutes }) =>
      transport.sendMail({ from: mailFrom, to: email, ...MAILS[language](code, minutes) }),
  };
}
