export default {
  title: 'Calendar feed',
  heading: 'Your classes in your calendar',
  hint: 'Subscribe once. Each class that you book then appears there, and follows any change.',
  subscribe: 'Add to my calendar',
  noCalendar: 'No calendar app took the link. Copy it instead.',
  link: 'Your private link',
  linkHint:
    'Paste it where your calendar adds one from a URL. Anyone who has it sees your bookings.',
  turnOn: 'Make my link',
  copy: 'Copy link',

  replace: 'New link',
  replaceQuestion: 'Make a new link?',
  replaced: 'You have a new link',
  turnOff: 'Turn off',
  turnOffQuestion: 'Turn the feed off?',
  consequence: 'Calendars that use the present link stop updating.',
} as const;
