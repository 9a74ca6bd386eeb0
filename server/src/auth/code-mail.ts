import type { Language } from '../../../shared/enums';
import { SIGN_IN_CODE_MINUTES } from '../../../shared/limits';
import { createWording } from '../common/language';

export type CodePurpose = 'signIn' | 'deletion';

const word = createWording({
  en: {
    signInSubject: 'Your Scentiform sign-in code',
    signInText: 'Your Scentiform sign-in code is {{code}}',
    deletionSubject: 'Your code to delete a Scentiform account',
    deletionText:
      'To delete the Scentiform account of this address, if there is one, enter the code {{code}}',
    closing:
      'It works once, for {{minutes}} minutes. If you didn’t ask for it, ignore this email and share the code with nobody.',
  },
  fr: {
    signInSubject: 'Votre code de connexion Scentiform',
    signInText: 'Votre code de connexion Scentiform est {{code}}',
    deletionSubject: 'Votre code pour supprimer un compte Scentiform',
    deletionText:
      'Pour supprimer le compte Scentiform de cette adresse, s’il existe, saisissez le code {{code}}',
    closing:
      'Il est valable une fois, pendant {{minutes}} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail et ne communiquez ce code à personne.',
  },
});

export function codeMail(purpose: CodePurpose, code: string, language: Language) {
  const closing = word(language, 'closing', { minutes: SIGN_IN_CODE_MINUTES });
  return {
    subject: word(language, `${purpose}Subject`),
    text: `${word(language, `${purpose}Text`, { code })}\n\n${closing}\n`,
  };
}
