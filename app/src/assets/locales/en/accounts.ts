export default {
  fields: {
    name: 'Name',
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least {{min}} characters',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newEmail: 'New email',
    birthday: 'Birthday (optional)',
    birthdayHint: 'So that your tribe can greet you. The year is never shown.',
    weeklyGoal: 'Weekly goal',
    weeklyGoalHint: 'Classes and workouts a week. Meet it to build a streak.',
  },
  invited:
    'You are invited to a tribe. Create an account or sign in to join it.',
  linkKept: 'Sign in to open that link.',
  signIn: {
    title: 'Welcome',
    subtitle: 'Book a class, check in with one tap and keep your streak.',
    action: 'Sign in',
    forgot: 'Forgot password?',
    byLink: 'Email me a sign-in link',
    toSignUp: 'Create an account',
    expired: 'You were signed out. Please sign in again.',
    unsent_one:
      '{{count}} entry is saved on this phone. It is sent when its account signs in again.',
    unsent_other:
      '{{count}} entries are saved on this phone. They are sent when their account signs in again.',
  },
  signUp: {
    title: 'Create your account',
    action: 'Sign up',
    privacy: 'How your data is used',
    toSignIn: 'I already have an account',
  },
  askForLink: {
    signIn: {
      title: 'Sign in by email',
      subtitle: 'No password needed. It works for a new account too.',
    },
    reset: {
      title: 'Reset your password',
      subtitle: 'We email you a link that lets you choose a new one.',
    },
    action: 'Send link',
    sent: 'Check your email',
    sentHint:
      'We sent a link to {{email}}. It works once, for {{minutes}} minutes.',
    again: 'Send another link',
    notSent: 'No email was sent',
    noMail:
      'Mail is not set up on this server. Whoever runs it can find your link in its outbox.',
  },
  magicLink: {
    title: 'Your sign-in link',
    subtitle: 'Continue to sign in on this device. The link works once.',
    replaces: 'This signs out the account that is open now.',
    action: 'Continue',
    newTitle: 'Nearly there',
    newSubtitle: 'This address is new here. Tell us who you are.',
    expired: 'This link no longer works',
    askAgain: 'Send a new link',
  },
  confirm: {
    title: 'Confirm email',
    done: 'Email confirmed',
    doneHint: 'Changes to your classes now reach {{email}}.',
    failed: 'Not confirmed',
    carryOn: 'Continue',
    notice: 'Confirm your email',
    noticeHint:
      'Open the link that we sent to {{email}}, to hear by mail when a class changes.',
    resend: 'Resend',
    resent: 'Link sent',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    choose: 'Choose a new password',
    hint: 'Your other devices are signed out when you save.',
    action: 'Save password',
    skip: 'Not now',
    saved: 'Password saved',
    tooLate: 'Your password was not changed',
    tooLateHint:
      'A link lets you choose a password for {{minutes}} minutes, and that time is over.',
    erased: 'Your old password no longer works',
    erasedHint:
      'It was set before this address was confirmed, so anyone could have chosen it. Other devices are signed out, and your calendar and profile links have ended.',
  },
  changeEmail: {
    title: 'Change email',
    heading: 'Use another address',
    hint: '{{email}} stays yours until you open the link that we send to the new one.',
    same: 'That is your address already',
    sentHint:
      'Open the link that we sent to {{email}}, signed in to this account.',
  },
  settings: 'Settings',
  privacy: 'Privacy and contact',
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    hint: 'Your reminders on this phone stop until you sign in again.',
    unsent_one:
      '{{count}} entry has not been sent yet. It stays on this phone until you sign in again.',
    unsent_other:
      '{{count}} entries have not been sent yet. They stay on this phone until you sign in again.',
  },
} as const;
