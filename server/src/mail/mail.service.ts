import { Injectable, Logger } from '@nestjs/common';
import { codeOf } from '../common/error-code';
import { type Mail, Mailer } from './mailer';

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);

  constructor(private readonly mailer: Mailer) {}

  /** Resolves to whether the mail server took the message. */
  async trySend(mail: Mail): Promise<boolean> {
    try {
      await this.mailer.sendMail(mail);
      return true;
    } catch (error) {
      // The code alone: a mail server's own words often repeat the address.
      this.logger.error(`A mail could not be sent (${codeOf(error) ?? 'no error code'})`);
      return false;
    }
  }
}
