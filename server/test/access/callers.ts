// Who may call what, stated apart from the route table so that each checks the other.
// Every other file here default-exports `{'METHOD /path': {allowed, plan?, create?}}`:
//   allowed  the callers that get past the guard, from the lists below
//   plan     'pro' or 'elite', if the guard refuses a tribe on a lower plan
//   create   `async ({world, tribe, student, session}) => id` makes the row that `:id` names.
//            Tribes, classes and memberships (the caller `subject`'s) need none.
export const OWNER = ['owner'];
export const withFlag = flag => [...OWNER, flag];
export const FLAGS = ['attendance', 'fees', 'members', 'community', 'schedule'];
export const STAFF = [...OWNER, ...FLAGS, 'noFlags'];
export const MEMBERS = [...STAFF, 'student', 'subject'];
export const SIGNED_IN = [...MEMBERS, 'pending', 'left', 'stranger'];
export const ANYONE = [...SIGNED_IN, 'signedOut'];
