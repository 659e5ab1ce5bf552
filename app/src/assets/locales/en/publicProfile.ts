export default {
  title: 'Public profile',
  switches: {
    enabled: 'Share my progress',
    showStreak: 'Streak',
    showTrophies: 'Trophies',
    showMonthly: 'Monthly summary',
    showAvatar: 'Profile photo',
  },
  enabledHint:
    'Anyone with your link can see it. Turning this off ends the link for good.',
  promise:
    'A page with your name and the parts that you choose. It never shows where or when you train.',
  locked:
    'A public profile comes with Elite: your own, or that of a tribe that you are in.',
  lapsed:
    'Your page is hidden until you, or a tribe that you are in, have Elite again.',
  seePlans: 'See plans',
  preview: 'Preview',
  share: 'Share link',
  copy: 'Copy link',

  qr: 'QR code of my public profile',
  link: 'Your link',
  replace: 'Replace link',
  replaceQuestion: 'Replace your link?',
  replaceHint: 'The old link and its QR code stop working at once.',
  replaced: 'You have a new link',
  off: 'Your public profile is off',
  offHint: 'Turn on “Share my progress” in Profile to get a link.',
  strangerSees: 'What a stranger sees',
  figuresHint:
    'So that nobody can tell when you train, this week joins the figures on Monday, or when you update or share them.',
  update: 'Update figures now',
  updated: 'Your figures are up to date',
  open: 'Open the page',
  streak: 'week streak',
  best_one: 'Best: {{count}} week',
  best_other: 'Best: {{count}} weeks',
  noTrophies: 'The first trophy is on its way.',
  picture: 'Link picture',
  pictureHint: 'Chats show it with your link',
  sharePicture: 'Share as image',
  pictureSaved: 'Image saved',
  edit: {
    title: 'Edit profile',
    saved: 'Profile saved',
    choosePhoto: 'Choose photo',
    removePhoto: 'Remove photo',
    removeQuestion: 'Remove your photo?',
    photoHint:
      'Others see your photo only on your public profile, if you choose.',
  },
} as const;
