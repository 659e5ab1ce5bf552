// Draws the app icon, the launch logo and the notification icon for both phones.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const INK = '#212121';
const SKY = '#00AEEF';

/** A disc 100 across with the bolt cut out, so that it also works as a mask. */
const LOGO =
  'M50 0a50 50 0 1 0 0 100a50 50 0 1 0 0-100z M55 15 29 57h17l-1 28 26-42H54z';

const IOS = 'ios/GroupFitness/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** `share` is how much of the picture's width the disc takes. */
async function draw(file, pixels, {share, colour = SKY, ground = 'none'}) {
  const side = 100 / share;
  const edge = (100 - side) / 2;
  const grounds = {
    none: '',
    square: `<rect x="${edge}" y="${edge}" width="${side}" height="${side}" fill="${INK}"/>`,
    round: `<circle cx="50" cy="50" r="${side * 0.46}" fill="${INK}"/>`,
  };
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${edge} ${edge} ${side} ${side}">
        ${grounds[ground]}<path d="${LOGO}" fill="${colour}" fill-rule="evenodd"/>
      </svg>`,
    ),
  );
  const target = path.join(import.meta.dirname, '..', file);
  await mkdir(path.dirname(target), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (ground === 'square' ? image.removeAlpha() : image).toFile(target);
}

await draw(`${IOS}/AppIcon.appiconset/icon.png`, 1024, {
  share: 0.7,
  ground: 'square',
});
for (const scale of [2, 3]) {
  await draw(`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`, 120 * scale, {
    share: 1,
  });
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, 48 * scale, {
    share: 0.68,
    ground: 'round',
  });
  await draw(`${ANDROID}/drawable-${density}/ic_notification.png`, 24 * scale, {
    share: 22 / 24,
    colour: 'white',
  });
}
// Android scales these two down. It shows the middle 72 of an icon's 108 units.
const LARGEST = `${ANDROID}/drawable-xxxhdpi`;
await draw(`${LARGEST}/ic_launcher_foreground.png`, 108 * 4, {share: 52 / 108});
await draw(`${LARGEST}/launch_logo.png`, 288 * 4, {share: 120 / 288});
