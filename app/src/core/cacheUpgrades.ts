import {TROPHIES} from '@group-fitness/domain/trophies';
import type {Query, QueryKey} from '@tanstack/react-query';
import type {Upgrade} from './upgrade';

export interface SavedRead {
  version: number;
  queryKey: QueryKey;
  meta: Query['meta'];
  data: unknown;
  updatedAt: number;
}

interface FeedInWords {
  pages: {
    items: {celebration?: {kind: string; detail: string; facts?: object}}[];
  }[];
}

/** Version 1 kept a celebration's facts only as text. */
const celebrationFacts: Upgrade<SavedRead> = saved => {
  if (saved.queryKey[0] !== 'GET /me/feed') return saved;
  for (const {items} of (saved.data as FeedInWords).pages)
    for (const {celebration} of items) {
      if (!celebration) continue;
      const {kind, detail} = celebration;
      celebration.facts = {
        trophy: {trophy: TROPHIES.find(({title}) => title === detail)?.code},
        studentOfMonth: {month: detail},
      }[kind] ?? {count: Number(detail)};
    }
  return saved;
};

/** Version 2 kept those waiting for approval by pages. */
const wholeListOfApplicants: Upgrade<SavedRead> = saved => {
  const [route, , query] = saved.queryKey as [
    string,
    object,
    {status?: string}?,
  ];
  if (route !== 'GET /tribes/:id/members' || query?.status !== 'pending')
    return saved;
  const {pages} = saved.data as {pages: {items: unknown[]}[]};
  return {
    ...saved,

    meta: {saved: true, shape: 'allPages'},
    data: {...pages[0], items: pages.flatMap(({items}) => items)},
  };
};

const NO_TEXTS = {
  title: '',
  teacher: '',
  address: '',
  note: '',
  cancelReason: '',
};

/** Version 3's classes had none of these. */
const classTexts: Upgrade<SavedRead> = saved => {
  const data = saved.data as {items: object[]; class: object};
  switch (saved.queryKey[0]) {
    case 'GET /me/classes':
    case 'GET /tribes/:id/classes':
      return {
        ...saved,
        data: {
          ...data,
          items: data.items.map(session => ({...NO_TEXTS, ...session})),
        },
      };
    case 'GET /classes/:id/attendance':
      return {...saved, data: {...data, class: {...NO_TEXTS, ...data.class}}};
    default:
      return saved;
  }
};

/** Add a step when a saved reply changes shape, so that the app still opens without signal after an update. */
export const CACHE_UPGRADES = [
  celebrationFacts,
  wholeListOfApplicants,
  classTexts,
];
