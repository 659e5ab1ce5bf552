import {LIGHT} from '@group-fitness/domain/palette';
import {
  PICTURE_SIZE,
  type PublicView,
} from '@group-fitness/domain/publicProfile';
import {initials} from '@group-fitness/domain/text';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type {Settings} from '../../platform/settings';
import {BRAND, BRAND_MARK} from '../site/brand';
import {readAvatar} from './avatars';
import {drawable, lettering} from './lettering';
import {headlines, medal} from './look';

const {width, height} = PICTURE_SIZE;
const MARGIN = 60;
const CARD_WIDTH = width - 2 * MARGIN;
const MEDAL = 48;

// Anyone can ask for a picture, and check-ins need the other cores.
const oneAtATime = pLimit(1);

const placed = (drawing: string, x: number, y: number, size: number): string =>
  `<g transform="translate(${x} ${y}) scale(${size / 24})">${drawing}</g>`;

function portrait(name: string, avatar: Buffer | null): string {
  const face = avatar
    ? `<clipPath id="disc"><circle r="90"/></clipPath><image x="-90" y="-90" width="180" height="180" clip-path="url(#disc)" href="data:image/jpeg;base64,${avatar.toString('base64')}"/>`
    : initials(name)
      ? lettering(initials(name), {
          x: 0,
          y: 25,
          size: 70,
          maxWidth: 140,
          fill: LIGHT.action,
          centered: true,
        })
      : placed(BRAND_MARK, -90, -90, 180);
  return `<circle r="94" fill="${LIGHT.actionSoft}" stroke="${LIGHT.card}" stroke-width="10"/>${face}`;
}

function figures(view: PublicView): string {
  const shown = headlines(view);
  if (shown.length === 0) return '';
  const column = CARD_WIDTH / shown.length;
  const columns = shown.map(({figure, label}, index) => {
    const setting = {
      x: MARGIN + column * (index + 0.5),
      centered: true,
      maxWidth: column - 56,
    };
    return (
      lettering(`${figure}`, {
        ...setting,
        y: 466,
        size: 104,
        fill: LIGHT.action,
      }) +
      lettering(label, {...setting, y: 526, size: 32, fill: LIGHT.text}) +
      (index > 0
        ? `<path d="M${MARGIN + column * index} 380v150" stroke="${LIGHT.page}" stroke-width="3"/>`
        : '')
    );
  });
  return `<rect x="${MARGIN}" y="340" width="${CARD_WIDTH}" height="235" rx="50" fill="${LIGHT.card}"/>${columns.join('')}`;
}

function pictureSvg(view: PublicView, avatar: Buffer | null): string {
  const name = drawable(view.name);
  const card = figures(view);
  const medals = (view.trophies ?? []).map(({code}, index) =>
    placed(medal(code), 290 + index * (MEDAL + 8), 250, MEDAL),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1"><stop offset=".1" stop-color="${LIGHT.backdropTop}"/><stop offset=".6" stop-color="${LIGHT.action}"/><stop offset="1" stop-color="${LIGHT.backdropHaze}"/></linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    <rect y="-50" width="${width}" height="140" rx="40" fill="${LIGHT.text}"/>
    ${placed(BRAND_MARK, MARGIN, 23, 44)}${lettering(BRAND, {x: 120, y: 56, size: 32, fill: LIGHT.inverse})}
    <g transform="translate(0 ${card ? 0 : 120})">
      <g transform="translate(160 215)">${portrait(name, avatar)}</g>
      ${lettering(name || 'My progress', {x: 290, y: medals.length > 0 ? 214 : 240, size: 72, fill: LIGHT.inverse, maxWidth: 850})}
      ${medals.join('')}
    </g>${card}</svg>`;
}

export function drawPicture(
  settings: Settings,
  view: PublicView,
): Promise<Buffer> {
  return oneAtATime(async () => {
    const avatar =
      view.avatarId === null ? null : await readAvatar(settings, view.avatarId);
    return sharp(Buffer.from(pictureSvg(view, avatar)))
      .png()
      .toBuffer();
  });
}
