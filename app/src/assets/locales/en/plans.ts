export default {
  title: 'Plan',
  names: {free: 'Free', pro: 'Pro', elite: 'Elite'},
  yours: 'You are on {{plan}}',
  intro:
    'A tribe has its owner’s plan. Students need none to book and check in.',
  lapsed: 'Your {{plan}} plan has ended. What you stored stays readable.',
  statuses: {
    active:
      '{{plan}} is paid until {{date}}. Change or cancel it in the store.',
    grace:
      'The store could not renew {{plan}}. Update your payment there by {{date}}.',
    expired: 'Your {{plan}} subscription ended on {{date}}.',
  },
  current: 'Your plan',
  leads: {
    free: 'Everything a class needs',
    pro: 'Everything in Free, and',
    elite: 'Everything in Pro, and',
  },
  members: 'Up to {{limit}} members in a tribe',
  basics: {
    tribe: 'One tribe, with co-instructors',
    classes: 'Schedule, booking and live attendance',
    progress: 'Streaks, trophies and notifications',
    extras: 'Mixes, celebrations and export',
  },
  features: {
    moreTribes: 'More tribes',
    manualAttendance: 'Add or remove check-ins by hand',
    retention: 'See who is at risk of leaving',
    fees: 'Fee records and the overdue list',
    photos: '24-hour class photos',
    polls: 'Polls',
    messages: 'Requests and personal messages',
    studentOfMonth: 'Student of the month',
    publicProfile: 'Public profiles for your members',
    referrals: 'Referral link',
  },
  price: '{{price}} a month',
  renews: 'Renews each month until you cancel it in the store.',
  choose: 'Choose {{plan}}',
  refused: 'The store refused the payment. Your plan is unchanged.',
  cancelled: 'Purchase cancelled. Your plan is unchanged.',
  unconfirmed:
    'Your purchase is not confirmed yet. Tap Restore purchases once you are online.',
  restore: 'Restore purchases',
  nothingToRestore: 'The store has no running subscription for you.',
  noStore:
    'Plans cannot be bought in this version of the app. Ask whoever runs your server to grant one.',
} as const;
