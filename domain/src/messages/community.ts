import type {Messages} from './message';

export const community = {
  errors: {
    poll_closed: {status: 409, message: 'This poll has closed.'},
    not_celebrated: {
      status: 409,
      message: 'This person has chosen not to be celebrated.',
    },
  },
  notices: {
    poll_started: {
      title: 'New poll in {{tribe}}',
      body: '{{question}}',
      opens: 'poll',
    },
    request_received: {
      title: '{{name}} sent a request',
      body: 'Open this to answer for {{tribe}}.',
      opens: 'request',
    },
    message_received: {
      title: '{{name}} wrote to you',
      body: 'Open this to read the message.',
      opens: 'message',
    },
    student_of_month: {
      title: 'You are student of the month',
      body: '{{tribe}} is proud of you.',
      opens: 'tribe',
    },
    birthday: {
      title: 'Happy birthday!',
      body: 'Best wishes from everyone at {{tribe}}.',
      opens: 'tribe',
    },
    member_birthday: {
      title: 'A birthday in {{tribe}}',
      body: "{{day}} is {{name}}'s birthday.",
      opens: 'tribe',
    },
    join_anniversary: {
      title: 'Another year with {{tribe}}',
      body: 'You joined in {{year}}. Thank you for showing up.',
      opens: 'tribe',
    },
    tribe_anniversary: {
      title: '{{tribe}} turns {{years}}',
      body: 'Happy anniversary to the whole tribe.',
      opens: 'tribe',
    },
    monthly_summary: {
      title: 'Your {{month}} at {{tribe}}',
      body: 'Classes: {{classes}}. Disciplines: {{disciplines}}.',
      opens: 'month',
    },
  },
} as const satisfies Messages;
