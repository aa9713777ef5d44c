export const account = {
  email: {
    title: 'Sign in or join',
    reason: 'An account is free, and all it needs is your email address.',
    benefitsTitle: 'With an account',
    benefits: {
      hazards: 'Report and confirm hazards',
      trips: 'Keep your trips, XP and badges',
      community: 'Share rides with your city',
    },
    label: 'Email address',
    placeholder: 'you@example.com',
    hint: 'We’ll email you a code. No password, no newsletters.',
    invalid: 'Enter an email address like name@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to {{email}}. It works for {{minutes}} minutes.',
    label: 'Six-digit code',
    incomplete: 'Enter all six digits.',
    resend: 'Send a new code',
    resendIn: 'New code available in {{seconds}} s',
    resent: 'A new code is on its way',
  },
  create: {
    title: 'Create account',
    message: 'There’s no Calmlane account for {{email}} yet. Pick a name to start one.',
    label: 'Display name',
    hint: 'Other riders see this name, never your email.',
    invalid: 'Use {{min}} to {{max}} characters.',
    rulesTitle: 'Community rules',
    rules: {
      honest: 'Report only what you’ve seen',
      kind: 'Be kind: no abuse, spam or ads',
      private: 'Keep other people’s details private',
    },
    agreement: 'By creating an account you agree to these rules.',
    submit: 'Create account',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your trips and XP stay in your account. You can keep riding as a guest.',
    unsentMessage_one:
      '{{count}} item hasn’t synced yet. It stays on this phone until you sign in again.',
    unsentMessage_other:
      '{{count}} items haven’t synced yet. They stay on this phone until you sign in again.',
    confirm: 'Sign out',
  },
  expiredReason: 'You’ve been signed out. Anything unsent syncs once you sign in again.',
  guestWrites: {
    title: 'Share what you saw?',
    message: 'Sign in, and your hazard reports and votes from this ride will reach other riders.',
  },
};

export const accountErrors = {
  CODE_INVALID: 'That code isn’t right. Check the latest email and try again.',
  CODE_EXPIRED: 'That code no longer works. Send a new code and try again.',
  CODE_LIMIT_REACHED: 'You’ve asked for a lot of codes. Try again in an hour.',
  MAIL_UNAVAILABLE: 'We couldn’t send the email. Check the address and try again.',
};
