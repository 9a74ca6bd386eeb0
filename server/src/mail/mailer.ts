export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** A nodemailer transport fits this as it is. */
export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<unknown>;
}
