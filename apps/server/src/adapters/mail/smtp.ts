import nodemailer from 'nodemailer';
import type {Mailer} from '../../ports/mailer';

/** Short enough that sign-in can say that mail is down before the app's own 15 s run out. */
const TIMEOUTS = {connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 8000, dnsTimeout: 5000};

/**
 * Sign-in codes cross a network only under TLS. A relay on this machine is spoken to without, since its certificate is rarely valid for loopback.
 * Either gives way to `?requireTLS=` in the URL.
 */
export const tlsPolicy = (url: string): {requireTLS?: true; ignoreTLS?: true} => {
  const {hostname, searchParams} = new URL(url);
  if (searchParams.has('requireTLS')) return {};
  return /^(localhost|127(\.\d+){3}|\[::1])$/.test(hostname) ? {ignoreTLS: true} : {requireTLS: true};
};

export interface SmtpMailer extends Mailer {
  /** Connects and signs in to the relay, and sends nothing. */
  verify(): Promise<void>;
}

export const smtpMailer = (url: string, from: string): SmtpMailer => {
  const transport = nodemailer.createTransport({url, ...TIMEOUTS, ...tlsPolicy(url)});
  return {
    send: async mail => void (await transport.sendMail({...mail, from, headers: {'Auto-Submitted': 'auto-generated'}})),
    verify: async () => void (await transport.verify()),
  };
};
