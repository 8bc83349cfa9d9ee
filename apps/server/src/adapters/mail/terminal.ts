import type {Mailer} from '../../ports/mailer';

/** Shows each mail's subject, which holds the sign-in code, in place of sending it. */
export const terminalMailer: Mailer = {send: async ({to, subject}) => console.log(`mail to ${to}: ${subject}`)};
