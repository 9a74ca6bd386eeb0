const en = {
  length: 'Use {{min}} to {{max}} characters.',
  maxLength: 'Use at most {{max}} characters.',
  characters: 'This text holds a character that can’t be saved.',
  wholeNumber: 'Choose a whole number from {{min}} to {{max}}.',
  oneOf: 'Choose from: {{options}}.',
  list: 'Give a list of {{min}} to {{max}} values.',
  exactList: 'Give a list of exactly {{max}} values.',
  id: 'This is not a valid id.',
  yesOrNo: 'Use true or false.',
  object: 'Give an object.',
  email: 'Enter a valid email address.',
  signInCode: 'Enter the six digits from the email.',
  visibleNickname: 'Use at least {{min}} visible characters.',
  reservedNickname: 'This nickname is reserved.',
  receiptKey: 'Use {{min}} to {{max}} letters, digits, “-” or “_”.',
};

export type Rule = keyof typeof en;

const fr: Record<Rule, string> = {
  length: 'Utilisez de {{min}} à {{max}} caractères.',
  maxLength: 'Utilisez {{max}} caractères au plus.',
  characters: 'Ce texte contient un caractère impossible à enregistrer.',
  wholeNumber: 'Choisissez un nombre entier de {{min}} à {{max}}.',
  oneOf: 'Choisissez parmi\u00A0: {{options}}.',
  list: 'Indiquez une liste de {{min}} à {{max}} valeurs.',
  exactList: 'Indiquez une liste de {{max}} valeurs exactement.',
  id: 'Cet identifiant n’est pas valide.',
  yesOrNo: 'Utilisez true ou false.',
  object: 'Indiquez un objet.',
  email: 'Saisissez une adresse e-mail valide.',
  signInCode: 'Saisissez les six chiffres reçus par e-mail.',
  visibleNickname: 'Utilisez au moins {{min}} caractères visibles.',
  reservedNickname: 'Ce pseudo est réservé.',
  receiptKey: 'Utilisez de {{min}} à {{max}} lettres, chiffres, « - » ou « _ ».',
};

/** i18next resources, so that a form and a 422 word a broken rule alike. */
export const VALIDATION_WORDING = { en, fr };
