import {z} from 'zod';
import {id, instant, listOf} from './fields';
import type {RouteSpecs} from './route';

const photo = z.object({
  id: z.string(),
  postedBy: z.string().describe('Whom to block'),
  width: z.int(),
  height: z.int(),
  expiresAt: instant,
});
export type Photo = z.output<typeof photo>;

const album = z.object({
  classId: z.string(),
  tribeId: z.string(),
  discipline: z.string(),
  startsAt: instant,
  timezone: z.string(),
  audience: z.int().describe('How many people can see its photos'),
  photos: z.array(photo).describe('Oldest first'),
});
export type Album = z.output<typeof album>;

const staffPhoto = photo.extend({
  report: z.object({byName: z.string().nullable()}).nullable(),
});
export type StaffPhoto = z.output<typeof staffPhoto>;

const staffAlbum = album.extend({
  photos: z.array(staffPhoto).describe('Oldest first'),
  canSee: z.boolean().describe('Whether the caller is in the audience'),
  canPost: z.boolean(),
});
export type StaffAlbum = z.output<typeof staffAlbum>;

const sizeQuery = z.object({size: z.enum(['full', 'small']).default('full')});

// Staff address a photo through its tribe, so that a 403 says nothing of whether it exists.
export const photosRoutes = {
  'POST /classes/:id/photos': {
    summary: 'Post a photo; a repeat of the id posts nothing',
    access: {needs: 'community', feature: 'photos'},
    table: 'classes',
    repeat: 'ownId',
    query: z.object({id: id.optional()}),
    upload: 'photo',
    response: photo,
    status: 201,
  },
  'GET /classes/:id/photo-audience': {
    summary:
      'Who will see a photo of this class, and who prefers not to be in it',
    access: {needs: 'community', feature: 'photos'},
    table: 'classes',
    response: z.object({
      audience: z.int(),
      posted: z.int(),
      prefersNoPhotos: z
        .array(z.string())
        .describe('Names of people who booked or checked in'),
    }),
  },
  'GET /me/photos': {
    summary:
      'The photos that I can see, by class, latest first; always one page',
    access: 'signedIn',
    response: listOf(album),
  },
  'GET /photos/:id': {
    summary: 'A photo, for those who checked in to its class',
    access: 'signedIn',
    query: sizeQuery,
    produces: 'image/jpeg',
  },
  'POST /photos/:id/report': {
    summary: 'Hide a photo that I can see, for everyone, until staff decide',
    access: 'signedIn',
    repeat: 'harmless',
  },
  'GET /tribes/:id/photos': {
    summary:
      'The classes that have photos or can take some, latest first; always one page',
    access: {needs: 'community', feature: 'photos'},
    table: 'tribes',
    response: listOf(staffAlbum),
  },
  'GET /tribes/:id/photos/:photoId': {
    summary:
      'A photo, even a reported one, for staff who checked in to its class',
    access: {needs: 'community', feature: 'photos'},
    table: 'tribes',
    query: sizeQuery,
    produces: 'image/jpeg',
  },
  'DELETE /tribes/:id/photos/:photoId': {
    summary: 'Delete a photo',
    access: {needs: 'community'},
    table: 'tribes',
  },
  'DELETE /tribes/:id/photos/:photoId/report': {
    summary: 'Show a reported photo again',
    access: {needs: 'community'},
    table: 'tribes',
  },
} as const satisfies RouteSpecs;
