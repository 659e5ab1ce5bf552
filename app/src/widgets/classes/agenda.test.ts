import {agendaAt, likeliestRoll} from './agenda';

const at = time => Date.parse(`2027-03-09T${time}Z`);
const classes = (...booked) =>
  ['16:00', '18:00', '19:00'].map(id => ({
    id,
    startsAt: new Date(at(id)).toISOString(),
    timezone: 'UTC',
    durationMin: 60,
    cancelledAt: null,
    myBooking: booked.includes(id) ? 'booked' : null,
  }));

test.each([
  ['08:00', '16:00'],
  ['17:10', '16:00'],
  ['17:59', '18:00'],
  ['18:59', '18:00'],
  ['19:00', '19:00'],
  ['23:30', '19:00'],
])('at %s the roll is that of %s', (now, id) => {
  expect(likeliestRoll(classes(), at(now)).id).toBe(id);
});

test.each([
  ['17:59', ['18:00'], ['18:00', '16:00']],
  ['17:59', ['16:00', '18:00'], ['18:00', '16:00']],
  ['17:05', ['16:00', '18:00'], ['16:00', '18:00']],
  ['16:30', ['18:00'], ['16:00']],
  ['18:30', ['16:00'], ['16:00', '18:00']],
  ['12:00', ['19:00'], ['19:00']],
])('at %s, booked for %j, Today leads with %j', (now, booked, featured) => {
  expect(
    agendaAt(classes(...booked), at(now)).featured.map(({id}) => id),
  ).toEqual(featured);
});
