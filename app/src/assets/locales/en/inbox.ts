export default {
  title: 'Inbox',
  unread: 'New ·',
  empty: 'Nothing here yet',
  emptyHint: 'Changes to your classes and news from your tribes arrive here.',
  several: '{{total}} new notices',
  subjects: {
    class: 'Class',
    poll: 'Poll',
    album: 'Class photos',
    reportedPhoto: 'Reported photo',
    offer: 'Offer',
  },
  classStarted:
    'This class has started. Check in from Today while its window is open.',
  gone: 'This is no longer here',
  goneHint: 'It has ended, or somebody has dealt with it.',
} as const;
