export default {
  joinWithCode: 'Join with code',
  createATribe: 'Create a tribe',
  seePlans: 'See plans',
  roles: {student: 'Student', coinstructor: 'Co-instructor', owner: 'Owner'},
  none: {
    title: 'Find your tribe',
    hint: 'Join with your instructor’s code. If you teach, create a tribe of your own.',
  },
  application: {
    pending: 'Waiting for approval',
    rejected: 'Not approved',
    withdraw: 'Withdraw',
    withdrawFrom: 'Withdraw from {{name}}',
    withdrawQuestion: 'Withdraw from {{name}}?',
    withdrawHint: 'You can apply again with the code.',
    again: 'Apply again',
    againTo: 'Apply again to {{name}}',
    dismiss: 'Remove {{name}} from this list',
  },
  join: {
    title: 'Join tribe',
    heading: 'Enter your code',
    invited: 'You are invited',
    hint: 'Your instructor has a code of {{length}} characters.',
    invitedHint: 'The code from your invitation is filled in.',
    code: 'Invitation code',
    wrongLength: 'A code has {{length}} letters and digits',
    action: 'Join',
    pendingHint:
      '{{name}} has your request. Its classes appear as soon as you are approved.',
    rejectedHint:
      '{{name}} did not approve your request. Ask your instructor, then apply again.',
    done: 'Done',
    joined: 'You are in {{name}}',
    joinedStaff: 'You are a co-instructor of {{name}}',
  },
  create: {
    title: 'Create tribe',
    heading: 'Your tribe',
    hint: 'You get a code to share with your students.',
    action: 'Create tribe',
    needsPlan: 'A second tribe needs Pro',
    needsPlanHint:
      'The Free plan has one tribe. Pro and Elite let you run more.',
  },
  fields: {
    name: 'Tribe name',
    disciplines: 'Disciplines',
    timezone: 'Time zone',
    timezoneHint: 'Class times follow this clock. It cannot be changed later.',
  },
  settings: {
    title: 'Tribe settings',
    saved: 'Tribe saved',
    zone: '{{place}}, as set when the tribe was created',
    ownerOnly: 'Only the owner can change this tribe',
  },
  mine: {
    title: 'My tribes',
    admin: 'Admin',
    adminOf: 'Admin of {{name}}',
    leave: 'Leave',
    leaveTribe: 'Leave {{name}}',
    leaveQuestion: 'Leave {{name}}?',
    leaveHint:
      'Your bookings there are cancelled. Your streak and trophies stay.',
    left: 'You left {{name}}',
  },
  admin: {
    title: 'Tribe admin',
    tabs: {
      schedule: 'Schedule',
      members: 'Members',
      attendance: 'Attendance',
      fees: 'Fees',
      mixes: 'Mixes',
      community: 'Community',
      staff: 'Staff',
    },

    openSchedule: 'Go to Schedule',
    readOnly: 'Read-only',
    lapsed:
      'The paid plan has ended. You can still read and delete what is here.',
    frozen:
      'Free covers only the oldest tribe, so this one takes no new classes or members.',
    noAccess: 'Nothing to manage here',
    noAccessHint: 'Ask the tribe’s owner for the permissions that you need.',
  },
} as const;
