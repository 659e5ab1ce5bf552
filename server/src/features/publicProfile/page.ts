import {
  PICTURE_SIZE,
  type PublicView,
} from '@group-fitness/domain/publicProfile';
import {initials} from '@group-fitness/domain/text';
import {BRAND} from '../site/brand';
import {document, escape, icon} from '../site/document';
import {FLAME, headlines, medal, monthName, plural} from './look';
import {PAGE_STYLE} from './pageStyle';

const HEAD = `<meta name="robots" content="noindex,nofollow,noarchive"><style>${PAGE_STYLE}</style>`;

export const MISSING_PAGE = document(
  'No profile here',
  HEAD,
  '<section><h1>No profile here</h1><p class="note">Check the link, or ask its owner for a new one.</p></section>',
);

function previewTags(view: PublicView, url: string): string {
  const summary =
    headlines(view)
      .map(({figure, label}) => `${figure} ${label}`)
      .join(' · ') || `On ${BRAND}`;
  const tags = {
    type: 'profile',
    site_name: BRAND,
    title: view.name,
    description: summary,
    url,
    image: `${url}/picture.png`,
    'image:width': `${PICTURE_SIZE.width}`,
    'image:height': `${PICTURE_SIZE.height}`,
    'image:alt': summary,
  };
  return `${Object.entries(tags)
    .map(
      ([name, content]) =>
        `<meta property="og:${name}" content="${escape(content)}">`,
    )
    .join('')}<meta name="twitter:card" content="summary_large_image">`;
}

function personCard({name, avatarId, streak}: PublicView, url: string): string {
  const face = avatarId
    ? `<img class="face" alt="" src="${escape(new URL(url).pathname)}/avatar.jpg">`
    : `<div class="face" aria-hidden="true">${escape(initials(name))}</div>`;
  const run = streak
    ? `<p class="streak"><b>${icon(FLAME)}${streak.current}</b> week streak</p><p class="note">Best: ${streak.best} ${plural(streak.best, 'week')}</p>`
    : '';
  return `<section>${face}<h1 dir="auto">${escape(name)}</h1>${run}</section>`;
}

function monthCard({month}: PublicView): string {
  if (!month) return '';
  const {id, classes, disciplines} = month;
  return `<section><h2>In ${monthName(id)}</h2><ul class="pair"><li><b>${classes}</b> ${plural(classes, 'class', 'classes')}</li><li><b>${disciplines}</b> ${plural(disciplines, 'discipline')} in class</li></ul></section>`;
}

function trophyCard({trophies}: PublicView): string {
  if (!trophies) return '';
  const medals = trophies
    .map(({code, title}) => `<li>${icon(medal(code))}${escape(title)}</li>`)
    .join('');
  return `<section><h2>Trophies</h2>${medals ? `<ul class="medals">${medals}</ul>` : '<p class="note">The first one is on its way.</p>'}</section>`;
}

export function profilePage(view: PublicView, url: string): string {
  return document(
    view.name,
    HEAD + previewTags(view, url),
    personCard(view, url) + monthCard(view) + trophyCard(view),
  );
}
