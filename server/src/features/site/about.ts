// The pages that the app stores ask for. They hold no text that a user typed.
import type {Settings} from '../../platform/settings';
import {document} from './document';

const PRIVACY = `
<p>Your data is not sold or shared for commercial purposes. The app has no advertising and no analytics.</p>
<h2>What this server keeps</h2>
<p>Your name, email, time zone, and birthday and picture if you give them; your memberships, bookings, check-ins, workouts and trophies; your votes, requests and messages; fees that an instructor records for you; and your plan. It never sees a card number.</p>
<h2>Who sees it</h2>
<p>A tribe's staff see your name and your attendance in that tribe, never your workouts or other tribes. Other students see counts, and celebrations unless you turn yours off. A public profile is off until you turn it on.</p>
<p>Class photos are shown only to those who checked in to that class, and are deleted after 24 hours. The app cannot stop a screenshot.</p>
<h2>Others involved</h2>
<p>Mail passes through the operator's mail server. A purchase is checked with Apple or Google. If the phone app was built with crash reports, Bugsnag gets your account's id, the kind of device and where the app failed, and no personal text.</p>
<h2>Your choices</h2>
<p>In Profile you can download your data or <a href="/about/delete-account">delete your account</a>.</p>`;

const DELETION = `
<p>You need no phone: <a href="/profile">sign in here</a>, open Profile and choose Delete account. If you have lost your password, ask for a sign-in link.</p>
<p>Your sign-ins, public profile, bookings, memberships, history and picture are removed at once. A tribe keeps the amount, month and status of your fees, without your name or any note. Tribes that you own must first be transferred or deleted. A subscription is cancelled in the store where you bought it.</p>`;

/** On PostgreSQL, backups are the operator's own. */
function backups({DATABASE_URL, DAILY_BACKUPS}: Settings): string {
  const daily =
    !DATABASE_URL && DAILY_BACKUPS > 0
      ? `This server makes a backup each day and keeps the last ${DAILY_BACKUPS}, so what you delete stays in them until they are replaced. `
      : '';
  return `<h2>Backups</h2>
<p>${daily}The people who run the server may keep backups of their own. Class photos are left out. If a backup is restored, you are signed out and told.</p>`;
}

const page = (title: string, body: string): string =>
  document(
    title,
    '<style>section>*+*{margin:.75rem 0 0}section>h2{margin-top:1.5rem}</style>',
    `<section><h1>${title}</h1>${body}</section>`,
  );

/** `contactEmail` is a checked address, which can hold no markup. */
export function aboutPages(
  contactEmail: string | undefined,
  settings: Settings,
): Record<string, string> {
  const contact = contactEmail
    ? `<p>Write to the people who run this server at <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>`
    : '<p>The people who run this server have given no address. Ask your instructor.</p>';
  return {
    '/about/privacy': page('Privacy', PRIVACY + backups(settings)),
    '/about/contact': page(
      'Contact',
      `${contact}<p>To report a message, request or photo, use Report beside it in the app. You can also <a href="/about/delete-account">delete your account</a>.</p>`,
    ),
    '/about/delete-account': page(
      'Delete my account',
      DELETION + backups(settings),
    ),
  };
}
