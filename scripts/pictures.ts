// Takes the manual's pictures from the demo, on a Wednesday evening.
import {instantOf} from '@group-fitness/domain/time';
import {chromium} from '@playwright/test';
import sharp from 'sharp';
import config from '../playwright.config';
import {startDemo} from '../server/demo/startDemo';

const zone = 'Europe/Madrid';
const demo = await startDemo({
  port: '0',
  zone,
  now: instantOf('2027-03-17T18:35', zone),
});
const {launchOptions, viewport, locale} = config.use;
const browser = await chromium.launch(launchOptions);
const [student] = demo.students;
for (const person of [student, demo.owner])
  await demo.call(person, 'POST /me/notices/read');
const admin = `/admin/${demo.tribeId}`;
const {url: profile} = await demo.call(student, 'GET /me/public-profile');

/** Each screen's address, and a text that shows once it has loaded. */
const sheets = {
  students: [
    student,
    [
      ['/', 'Happening now'],
      ['/progress', 'Trophies'],
      ['/tribe', 'who checked in'],
      [new URL(profile).pathname, 'week streak'],
    ],
  ],
  instructors: [
    demo.owner,
    [
      [`${admin}/attendance`, 'Live'],
      [`${admin}/schedule`, 'Add a class'],
      [`${admin}/members`, 'Approve'],
      [`${admin}/fees`, 'Mark paid'],
    ],
  ],
};

async function takePicture({id, token}, path, text) {
  const page = await browser.newPage({
    viewport,
    locale,
    timezoneId: zone,
    reducedMotion: 'reduce',
    deviceScaleFactor: 1.25,
  });
  await page.clock.setSystemTime(demo.server.services.clock());
  await page.addInitScript(
    `localStorage['group-fitness.token'] = '${JSON.stringify({id, token})}'`,
  );
  await page.goto(demo.server.url + path, {waitUntil: 'networkidle'});
  await page.getByText(text).first().waitFor();
  // Photos are fetched once their card is drawn.
  await page.waitForTimeout(1500);
  const picture = await page.screenshot();
  await page.close();
  return picture;
}

try {
  for (const [name, [person, screens]] of Object.entries(sheets)) {
    const pictures = [];
    for (const [path, text] of screens)
      pictures.push(await takePicture(person, path, text));
    await sharp(pictures, {join: {across: 4, shim: 24, background: '#C9D0DA'}})
      .png({palette: true})
      .toFile(`docs/pictures/${name}.png`);
  }
} finally {
  await browser.close();
  await demo.close();
}
