export default {
  title: 'In my tribes',
  celebrated: {
    label: 'Celebrate me',
    hint: 'The feed shows your birthday, anniversaries, streaks and trophies, never your age or classes',
  },
  prefersNoPhotos: {
    label: 'I prefer not to be in photos',
    hint: 'Your instructors see this before they post',
  },
  report: 'Report',
  reportFrom: 'Report this message from {{name}}',
  reportQuestion: 'Report this message?',
  reportHint:
    'The people who run this server will read it and can take it down. The sender is not told.',
  reported: 'Reported. Thank you.',
  block: 'Block',
  blockName: 'Block {{name}}',
  blockQuestion: 'Block {{name}}?',
  blockHint:
    'You stop seeing their messages, requests and photos, and they are not told. You can undo this in Profile, under Blocked people.',
  blocked: '{{name}} is blocked',
  blockSender: 'Block sender',
  blockSenderQuestion: 'Block whoever posted this photo?',
  senderBlocked: 'The sender is blocked',
  blockedPeople: 'Blocked people',
  nobody: 'You have blocked nobody',
  nobodyHint: 'You can block someone from their message or photo.',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
} as const;
