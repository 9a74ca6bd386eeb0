import type { Mail, Mailer } from '../../server/src/mail/mailer';

/** Stands in for a mail server: keeps each message in memory. */
export class Mailbox implements Mailer {
  private readonly messages: Mail[] = [];

  constructor(private readonly onMail?: (mail: Mail) => void) {}

  async sendMail(mail: Mail): Promise<void> {
    this.messages.push(mail);
    this.onMail?.(mail);
  }

  /** Newest first. Without an address, everybody's. */
  read(address?: string): Mail[] {
    return this.messages
      .filter(({ to }) => !address || to === address.trim().toLowerCase())
      .reverse();
  }
}
