export const auth = {
  signedOut: 'You’ve been signed out on this device.',
  email: {
    title: 'Find your signature scent',
    intro:
      'Enter your email and we’ll send you a six-digit code. New here? The same code creates your account.',
    label: 'Email',
    hint: 'Other members never see your address.',
    submit: 'Send me a code',
  },
  code: {
    title: 'Check your email',
    intro: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    changeEmail: 'Use another address',
  },
  nickname: {
    title: 'Choose a nickname',
    intro: 'It appears on your profile, reviews and comments. You can change it later.',
    label: 'Nickname',
    submit: 'Continue',
    missing: 'One step left',
  },
};
