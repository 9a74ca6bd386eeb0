import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  signedOut: 'Votre session a pris fin sur cet appareil.',
  email: {
    title: 'Trouvez votre parfum signature',
    intro:
      'Saisissez votre e-mail pour recevoir un code à six chiffres. Première visite\u00A0? Ce code crée aussi votre compte.',
    label: 'E-mail',
    hint: 'Les autres membres ne voient jamais votre adresse.',
    submit: 'Recevoir un code',
  },
  code: {
    title: 'Consultez votre messagerie',
    intro: 'Nous avons envoyé un code à {{email}}. Il est valable {{minutes}} minutes.',
    label: 'Code à six chiffres',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code est en route.',
    changeEmail: 'Utiliser une autre adresse',
  },
  nickname: {
    title: 'Choisir un pseudo',
    intro: 'Il figure sur votre profil, vos avis et vos commentaires. Vous pourrez le modifier.',
    label: 'Pseudo',
    submit: 'Continuer',
    missing: 'Plus qu’une étape',
  },
};
