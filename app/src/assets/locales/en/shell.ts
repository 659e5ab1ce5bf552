export default {
  tabs: {
    Today: 'Today',
    Progress: 'Progress',
    Tribe: 'Tribe',
    Profile: 'Profile',
  },
  inbox: 'Inbox',
  inboxUnread_one: 'Inbox, {{count}} unread notice',
  inboxUnread_other: 'Inbox, {{count}} unread notices',
  manyUnread: '9+',
  offline: 'Offline. Check-ins and workouts still save.',
  diskFailing:
    'This phone cannot save anything. Free some space, or offline check-ins will not be kept.',
  newVersion: 'A new version is ready.',
  reload: 'Reload',
  crashed: 'Something went wrong',
  crashedHint: 'Your check-ins and workouts are safe.',
  carryOn: 'Try again',
} as const;
