import {todayOf} from './todayOf';

const at = time => Date.parse(`2027-03-09T${time}Z`);
const tribe = (id, role) => ({id, role, permissions: {}});
const session = (id, more = {}) => ({
  id,
  tribeId: 'a',
  teacher: '',
  startsAt: new Date(at(id)).toISOString(),
  timezone: 'UTC',
  durationMin: 60,
  cancelledAt: null,
  myBooking: null,
  ...more,
});
const ids = classes => classes.map(({id}) => id);

const DAY = [
  session('09:00'),
  session('12:00', {teacher: 'olga'}),
  session('15:00', {teacher: 'Dov Katz'}),
  session('18:00'),
];

test('an owner teaches what names her or nobody, and a co-instructor what names him', () => {
  const olga = todayOf('Olga Marín', [tribe('a', 'owner')], DAY, at('11:00'));
  expect([
    olga.day.lead.id,
    ids(olga.day.rest),
    ids(olga.upcoming),
    ids(olga.day.open),
    olga.featured,
  ]).toEqual(['12:00', ['09:00', '18:00'], ['15:00'], ['09:00'], []]);
  const staff = name =>
    ids(todayOf(name, [tribe('a', 'coinstructor')], DAY, at('08:00')).taught);
  expect(staff('Dov')).toEqual(['15:00']);
  expect(staff('Cora')).toEqual(['09:00', '18:00']);
});

test('where she is a student, a class under way still leads', () => {
  const tribes = [tribe('a', 'owner'), tribe('b', 'student')];
  const classes = [session('12:00', {tribeId: 'b'}), session('18:00')];
  const leads = (time, shown = classes) =>
    todayOf('Olga', tribes, shown, at(time)).asStudent;
  expect([leads('11:00'), leads('12:30'), leads('11:00', [])]).toEqual([
    false,
    true,
    true,
  ]);
  expect(
    todayOf('Olga', tribes.slice(1), classes.slice(0, 1), at('11:00')),
  ).toMatchObject({asStudent: true, taught: [], featured: [{id: '12:00'}]});
});
