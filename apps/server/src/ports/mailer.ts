export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the relay has taken the mail. */
  send(mail: Mail): Promise<void>;
}
