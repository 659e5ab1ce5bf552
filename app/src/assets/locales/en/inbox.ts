export default {
  title: 'Inbox',
  unread: 'New ·',
  empty: 'Nothing here yet',
  emptyHint: 'Changes to your classes and news from your tribes arrive here.',
  several: '{{total}} new notices',
} as const;
