import ICAL from 'ical.js';
import {expect} from 'vitest';
import {test} from '../../../test/worldTest';

async function eventsAt(url) {
  const calendar = new ICAL.Component(
    ICAL.parse(await (await fetch(url)).text()),
  );
  return calendar.getAllSubcomponents('vevent').map(component => {
    const {uid, summary, location, startDate, endDate} = new ICAL.Event(
      component,
    );
    const [start, end] = [startDate, endDate].map(time =>
      time.toJSDate().toISOString().slice(0, 16),
    );
    return {
      uid,
      summary,
      location,
      start,
      end,
      status: component.getFirstPropertyValue('status'),
    };
  });
}

test('the feed holds my booked classes, and follows a move and a cancellation', async ({
  world,
}) => {
  const tribe = await world.createTribe({name: 'Salsa; Norte, Sur'});
  const student = await tribe.addStudent();
  const {id} = await tribe.addClass({
    localStart: '2027-03-23T18:00',
    room: 'A\\B END:VEVENT',
    repeatWeekly: true,
  });
  await student.post(`/classes/${id}/booking`);
  const {url} = await student.post('/me/calendar');
  const event = {
    uid: id,
    summary: 'Dance fitness · Salsa; Norte, Sur',
    location: 'A\\B END:VEVENT',
  };
  expect(await eventsAt(url)).toEqual([
    {
      ...event,
      start: '2027-03-23T17:00',
      end: '2027-03-23T18:00',
      status: 'CONFIRMED',
    },
  ]);

  await tribe.owner.patch(`/classes/${id}`, {localStart: '2027-03-29T18:00'});
  const moved = {...event, start: '2027-03-29T16:00', end: '2027-03-29T17:00'};
  expect(await eventsAt(url)).toEqual([{...moved, status: 'CONFIRMED'}]);

  await tribe.owner.post(`/classes/${id}/cancel`);
  expect(await eventsAt(url)).toEqual([{...moved, status: 'CANCELLED'}]);
});

test('an address that was replaced or turned off stops working', async ({
  world,
}) => {
  const person = await world.signUp();
  const first = await person.post('/me/calendar');
  const second = await person.post('/me/calendar');
  expect((await fetch(first.url)).status).toBe(404);
  expect(await eventsAt(second.url)).toEqual([]);

  await person.delete('/me/calendar');
  expect((await fetch(second.url)).status).toBe(404);
  expect(await person.get('/me/calendar')).toEqual({url: null});
});
