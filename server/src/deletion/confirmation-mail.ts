import { Injectable } from '@nestjs/common';
import type { Language } from '../../../shared/enums';
import { BackgroundWork } from '../common/background-work';
import { createWording } from '../common/language';
import { MailService } from '../mail/mail.service';
import { Settings } from '../settings';
import { type LedgerEntry, purgeDateOf } from './ledger/ledger-entry';
import { longDate } from './long-date';
import { PAGE_PATHS } from './web/page-paths';

const word = createWording({
  en: {
    erasedSubject: 'Your Scentiform account is deleted',
    erased:
      'Your Scentiform account is deleted. Your email address, nickname, photo, scent code, collection and follows have been erased.',
    pendingSubject: 'Your Scentiform account is being deleted',
    pending:
      'The deletion of your Scentiform account is under way. It will finish by itself, and you have nothing more to do.',
    postsNow: 'As you asked, your reviews and comments are being erased right away too.',
    postsLater:
      'Your reviews and comments will be erased by {{date}}. Until then they show “Deleted user”.',
    receipt: 'Check on it at any time with your receipt:',
    closing: 'We don’t keep your address, so we can’t send this link again.',
  },
  fr: {
    erasedSubject: 'Votre compte Scentiform est supprimé',
    erased:
      'Votre compte Scentiform est supprimé. Votre adresse e-mail, votre pseudo, votre photo, votre code olfactif, votre collection et vos abonnements ont été effacés.',
    pendingSubject: 'Votre compte Scentiform est en cours de suppression',
    pending:
      'La suppression de votre compte Scentiform est en cours. Elle se terminera d’elle-même, vous n’avez plus rien à faire.',
    postsNow: 'À votre demande, vos avis et commentaires sont eux aussi effacés sans attendre.',
    postsLater:
      'Vos avis et commentaires seront effacés d’ici le {{date}}. En attendant, ils portent la mention «\u00A0Utilisateur supprimé\u00A0».',
    receipt: 'Suivez la suppression à tout moment grâce à votre reçu\u00A0:',
    closing: 'Nous ne conservons pas votre adresse et ne pourrons donc pas vous renvoyer ce lien.',
  },
});

type Outcome = LedgerEntry & { receiptKey: string; erased: boolean };

/** A slow mail server delays a shutdown, since the address is stored nowhere, but never a member. */
@Injectable()
export class ConfirmationMail extends BackgroundWork {
  constructor(
    private readonly mail: MailService,
    private readonly settings: Settings,
  ) {
    super();
  }

  send(to: string, language: Language, { erased, erasePostsNow, at, receiptKey }: Outcome): void {
    const state = erased ? 'erased' : 'pending';
    const date = longDate(purgeDateOf(at), language);
    const paragraphs = [
      word(language, state),
      word(language, erasePostsNow ? 'postsNow' : 'postsLater', { date }),
      `${word(language, 'receipt')}\n${this.settings.publicUrl}${PAGE_PATHS.receipt(receiptKey)}`,
      word(language, 'closing'),
    ];
    const subject = word(language, `${state}Subject`);
    this.track(this.mail.trySend({ to, subject, text: `${paragraphs.join('\n\n')}\n` }));
  }
}
