import nodemailer from 'nodemailer';
import type {Mailer} from '../../ports/mailer';

/** Short enough that sign-in can say that mail is down before the app's own 15 s run out. */
const TIMEOUTS = {connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 8000, dnsTimeout: 5000};

export interface SmtpMailer extends Mailer {
  /** Connects and signs in to the relay, and sends nothing. */
  verify(): Promise<void>;
}

export const smtpMailer = (url: string, from: string): SmtpMailer => {
  const transport = nodemailer.createTransport({url, ...TIMEOUTS});
  return {
    send: async mail => void (await transport.sendMail({...mail, from, headers: {'Auto-Submitted': 'auto-generated'}})),
    verify: async () => void (await transport.verify()),
  };
};
