import nodemailer from 'nodemailer';
import { invalid, unavailable } from '../../utils/HttpError.js';

const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

// A permanent refusal of the recipient, other than one of policy (5.7.x), which is ours to mend.
const isUnknownRecipient = ({ command, responseCode, response }) =>
  command === 'RCPT TO' &&
  [501, 550, 551, 553].includes(responseCode) &&
  !/\b5\.7\./.test(response);

function toHttpError(error) {
  if (isUnknownRecipient(error)) {
    return invalid('email', 'No email can be delivered to that address. Check its spelling.');
  }
  const refusal = unavailable('The sign-in email can’t be sent just now. Try again in a moment.');
  return Object.assign(refusal, { cause: error });
}

/** Gives `sendCode(email, code, minutes)`. With no mail server, codes go to the terminal. */
export function buildCodeSender({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });
  return (email, code, minutes) =>
    transport
      .sendMail({
        from: mailFrom,
        to: { name: '', address: email },
        subject: `${code} is your Doubles Tennis Tracker code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for ${minutes} minutes. If you didn’t ask for it, you can ignore this email.`,
        ].join('\n\n'),
      })
      .catch((error) => Promise.reject(toHttpError(error)));
}
