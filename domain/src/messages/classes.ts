import type {Messages} from './message';

export const classes = {
  errors: {
    class_full: {status: 409, message: 'Class full'},
    class_has_check_ins: {
      status: 409,
      message: 'Someone has checked in, so this class cannot be moved.',
    },
    class_in_use: {
      status: 409,
      message: 'Someone has booked or come, so this can only be cancelled.',
    },
    booking_closed: {
      status: 422,
      message: 'Booking closed when the class started.',
    },
    class_cancelled: {status: 422, message: 'This class was cancelled.'},
    already_checked_in: {
      status: 409,
      message: 'Already checked in to this class.',
    },
    check_in_undone: {status: 409, message: 'That check-in was undone.'},
    cannot_undo: {
      status: 409,
      message: 'This check-in can no longer be undone. Ask your instructor.',
    },
    not_checked_in: {status: 409, message: 'Check in to this class first.'},
    outside_window: {
      status: 422,
      message: 'Check-in was not open at that time.',
    },
    not_a_member_then: {
      status: 422,
      message: 'That was before this membership began, or after it ended.',
    },
    removed_by_staff: {
      status: 422,
      message: 'Your instructor removed this check-in.',
    },
  },
  notices: {
    class_cancelled: {
      title: 'Class cancelled',
      body: '{{tribe}} cancelled {{classes}}.{{because}}',
      opens: 'class',
      mail: true,
    },
    class_restored: {
      title: 'Class back on',
      body: '{{tribe}} will hold {{classes}} after all. You keep your booking, or your place in line: give it up if you cannot come.',
      opens: 'class',
      mail: true,
    },
    class_changed: {
      title: 'Class changed',
      body: '{{tribe}} changed {{before}}. It is now {{after}}.',
      opens: 'class',
      mail: true,
    },
    check_in_removed: {
      title: 'Your check-in was removed',
      body: '{{tribe}} took you off the list for {{class}}, so it no longer counts. Tell your instructor if you were there.',
      opens: 'class',
    },
    waitlist_promoted: {
      title: 'You have a place',
      body: 'A place came free in {{class}} at {{tribe}}, and it is yours. Cancel it if you cannot come.',
      opens: 'class',
      mail: true,
    },
    place_free: {
      title: 'A place is free',
      body: 'A place came free in {{class}} at {{tribe}}. The first to book has it.',
      opens: 'class',
      mail: true,
    },
  },
} as const satisfies Messages;

/** How notices write classes and dates. The last four are moment's tokens. */
export const NOTICE_PHRASES = {
  classAt: '{{name}} on {{start}}–{{end}}',
  withTeacher: '{{class}} with {{teacher}}',
  inPlace: '{{class}} ({{place}})',
  because: ' Reason: {{reason}}',
  start: 'ddd D MMM, HH:mm',
  end: 'HH:mm',
  day: 'D MMMM',
  month: 'MMMM',
} as const;
