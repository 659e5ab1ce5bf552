import {z} from 'zod';
import {isPlaylistLink, mixLimits, withScheme} from '../mixes';
import {instant, line, listOf, pageQuery, wholeNumber} from './fields';
import {issue} from './issues';
import type {RouteSpecs} from './route';

const playlistUrl = line(mixLimits.link)
  .refine(link => link === '' || isPlaylistLink(link), issue('link'))
  .transform(link => withScheme(link) || null)
  .nullable();

const mixInput = z.object({
  title: line(mixLimits.title),
  playlistUrl: playlistUrl.default(null),
  tracks: z
    .array(
      z.object({
        title: line(mixLimits.title),
        artist: line(mixLimits.artist).default(''),
        minutes: wholeNumber(mixLimits.minutes),
      }),
    )
    .max(mixLimits.tracks.max),
});
export type MixInput = z.output<typeof mixInput>;

export const mix = z.object({
  id: z.string(),
  title: z.string(),
  playlistUrl: z.string().nullable(),
  tracks: z.array(
    z.object({title: z.string(), artist: z.string(), minutes: z.int()}),
  ),
  sharedAt: instant.nullable(),
});
export type Mix = z.output<typeof mix>;

const access = {needs: 'schedule'} as const;

export const mixesRoutes = {
  'GET /tribes/:id/mixes': {
    summary: "A tribe's mixes, newest first",
    access,
    table: 'tribes',
    query: pageQuery,
    response: listOf(mix),
  },
  'POST /tribes/:id/mixes': {
    summary: 'Make a mix',
    access,
    table: 'tribes',
    repeat: 'once',
    body: mixInput,
    response: mix,
    status: 201,
  },
  'GET /mixes/:id': {summary: 'One mix', access, table: 'mixes', response: mix},
  'PUT /mixes/:id': {
    summary: "Replace a mix's title, link and tracks",
    access,
    table: 'mixes',
    body: mixInput,
  },
  'PATCH /mixes/:id': {
    summary: 'Change only the fields given',
    access,
    table: 'mixes',
    body: mixInput.extend({playlistUrl}).partial(),
  },
  'DELETE /mixes/:id': {summary: 'Delete a mix', access, table: 'mixes'},
  'PUT /mixes/:id/share': {
    summary: "Put a mix in the tribe's feed",
    access,
    table: 'mixes',
  },
  'DELETE /mixes/:id/share': {
    summary: 'Take a mix out of the feed',
    access,
    table: 'mixes',
  },
} as const satisfies RouteSpecs;
