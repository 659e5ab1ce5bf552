export default {
  ownership: 'Hand over or close',
  transfer: {
    action: 'Transfer tribe',
    choose: 'Choose the new owner',

    question: 'Offer {{tribe}} to {{name}}?',
    hint: 'Once they accept, the tribe is theirs and follows their plan. You stay as a student.',
    send: 'Send offer',
    waiting: 'Waiting for {{name}} to accept.',
    withdraw: 'Withdraw offer',
    offered: '{{name}} offers you {{tribe}}',
    offeredHint: 'You would own it, and it would follow your plan.',
    accept: 'Accept',
    acceptQuestion: 'Take over {{tribe}}?',
    acceptHint:
      'The tribe gets your plan, {{plan}}, and only what that includes. {{name}} stays as a student.',
    acceptConfirm: 'Take over',
    decline: 'Decline',
    accepted: 'You now own {{tribe}}',
    overQuota: 'Your plan has no room for this tribe or its members.',
    seePlans: 'See plans',
  },
  tribe: {
    action: 'Delete tribe',
    question: 'Delete {{tribe}}?',
    hint: 'Its classes, bookings, attendance lists, fees and posts are deleted for good. Members are told, and keep their streaks and trophies.',
    confirm: 'Delete for everyone',
    deleted: '{{tribe}} is deleted',
  },
  download: {
    action: 'Download my data',
    busy: 'Preparing…',
    saved: 'Your data is saved as a file',
  },
  account: {
    action: 'Delete account',
    mine: 'Delete my account',
    title: 'This cannot be undone',
    hint: 'Your bookings, memberships, check-ins, workouts, streak, trophies, photos and public profile are deleted at once.',
    subscription:
      'Deleting your account does not end a subscription. Cancel it in the App Store or Google Play.',
    owned: 'First transfer or delete each tribe that you own.',
    question: 'Delete your account?',
    confirm: 'Delete for good',
    deleted: 'Your account is deleted',
  },
} as const;
