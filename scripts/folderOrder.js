// Which folder may import which. ESLint enforces it, so no two folders can come to depend on each other.
import {readdirSync} from 'node:fs';
import {join} from 'node:path';

const ROOT = join(import.meta.dirname, '..');

/** Each folder may import only those listed after it. */
const ORDERS = {
  'app/src':
    'navigation screens widgets hooks services core components device utils assets',
  'app/src/widgets':
    'roll notices leaving photos publicProfile progress polls mixes fees account messages members classes admin tribes frame',
  'app/src/services': 'push live queue',
  'app/src/components': 'form overlays layout charts controls basics',
  'server/src': 'commands features platform',
  'server/src/features':
    'recovery overview leaving publicProfile community mixes fees reports calendar accounts members staff tribes greetings schedule attendance booking progress photos moderation billing notices classes feed roster site appLinks',
  'server/src/features/community': 'automations messages polls',
  'server/src/platform': 'live http mail images backup access database',
};

const foldersIn = parent =>
  readdirSync(join(ROOT, parent), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => name);

function oneWay([parent, order]) {
  const folders = order.split(' ');
  const unplaced = foldersIn(parent).find(name => !folders.includes(name));
  if (unplaced)
    throw new Error(
      `Give ${parent}/${unplaced} a place in scripts/folderOrder.js`,
    );
  return folders.slice(1).map((folder, above) => ({
    target: `${parent}/${folder}`,
    from: folders.slice(0, above + 1).map(higher => `${parent}/${higher}`),
    message: `Imports run one way: ${folders.join(' > ')}.`,
  }));
}

/** Screens, and the tabs within one, import nothing of each other's. */
function apart(parent, folders) {
  return folders.map(folder => ({
    target: `${parent}/${folder}`,
    from: parent,
    except: [`./${folder}`],
    message: 'A part that several screens share belongs in widgets/.',
  }));
}

const SCREENS = 'app/src/screens';
const screens = foldersIn(SCREENS).flatMap(area =>
  foldersIn(`${SCREENS}/${area}`).map(screen => `${area}/${screen}`),
);

export const folderRule = [
  'error',
  {
    basePath: ROOT,
    zones: [
      ...Object.entries(ORDERS).flatMap(oneWay),
      ...apart(SCREENS, screens),
      ...screens.flatMap(screen =>
        apart(`${SCREENS}/${screen}`, foldersIn(`${SCREENS}/${screen}`)),
      ),
      {target: 'domain', from: ['app/src', 'server']},
      {target: 'app', from: 'server'},
      {target: 'server', from: 'app'},
      {target: 'server/src', from: 'server/demo'},
      {target: ['app/src', 'app/web'], from: 'app/demo'},
    ],
  },
];
