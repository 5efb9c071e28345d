// Stores clips as they arrive: there is no conversion, and every thumbnail is plain green.

import {randomBytes} from 'node:crypto';
import type {Context, Hono} from 'hono';
import {z} from 'zod';

import type {Schemas} from 'data/api/types';

import {type Access, getRoundByCode, requireDevice, requireMember, requireUnmuted} from './access';
import {requireEntitlement} from './billing';
import {HttpError} from './errors';
import {takePage} from './paging';
import {getTimestamp, publishWrite, type State} from './state';

const DEFAULT_PAGE_SIZE = 24;
const MAX_DURATION_SECONDS = 30;
const THUMBNAIL_PNG = Buffer.from('iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQMAAAAl21bKAAAAA1BMVEU/fTuj13HoAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==', 'base64');

const uploadSchema = z.object({
  id: z.uuid(),
  roundId: z.uuid(),
  hole: z.coerce.number().int().min(1).max(18).optional(),
  caption: z
    .string()
    .trim()
    .refine(text => [...text].length <= 120)
    .optional(),
  file: z.instanceof(Blob),
});

type StoredMoment = {
  moment: Schemas['Moment'];
  /** Null once the Moment has been deleted. */
  video: Buffer<ArrayBuffer> | null;
};

async function readUpload(context: Context) {
  const result = uploadSchema.safeParse(await context.req.parseBody());
  if (!result.success) {
    throw new HttpError(422, 'invalid_request', z.prettifyError(result.error));
  }
  const {file, ...fields} = result.data;
  if (file.size === 0) {
    throw new HttpError(422, 'empty_file', 'The uploaded file is empty');
  }
  return {...fields, video: Buffer.from(await file.arrayBuffer())};
}

/** Reads the duration from an MP4's movie header (`mvhd`). It is 0 if there is none. */
function readDurationSeconds(video: Buffer): number {
  const header = video.subarray(video.indexOf('mvhd'));
  if (header.length < 36) {
    return 0;
  }
  const isVersion1 = header[4] === 1;
  const timescale = header.readUInt32BE(isVersion1 ? 24 : 16);
  const duration = header.readUInt32BE(isVersion1 ? 32 : 20);
  return Math.min(duration / timescale, MAX_DURATION_SECONDS);
}

function buildMoment(
  {round, member}: Access,
  {id, hole, caption, video}: Awaited<ReturnType<typeof readUpload>>,
): Schemas['Moment'] {
  const mediaPath = `/media/moments/${randomBytes(16).toString('hex')}`;
  return {
    id,
    roundId: round.id,
    sequence: round.revision + 1,
    authorId: member.id,
    authorName: member.displayName,
    hole: hole ?? null,
    caption: caption || null,
    durationSec: readDurationSeconds(video),
    videoUrl: `${mediaPath}/video.mp4`,
    thumbUrl: `${mediaPath}/thumbnail.jpg`,
    createdAt: getTimestamp(),
  };
}

function toUpload({moment, video}: StoredMoment): Schemas['MomentUpload'] {
  return {id: moment.id, status: video ? 'ready' : 'deleted', rejectionCode: null};
}

/** AVPlayer plays a file only from a server that answers range requests. */
function sendVideo(context: Context, video: Buffer<ArrayBuffer>): Response {
  const headers = {'Content-Type': 'video/mp4', 'Accept-Ranges': 'bytes'};
  const range = context.req.header('Range')?.match(/^bytes=(\d+)-(\d*)$/);
  if (!range) {
    return context.body(video, 200, headers);
  }
  const start = Number(range[1]);
  const end = Math.min(Number(range[2] || Infinity), video.length - 1);
  return context.body(video.subarray(start, end + 1), 206, {
    ...headers,
    'Content-Range': `bytes ${start}-${end}/${video.length}`,
  });
}

function throwNotFound(): never {
  throw new HttpError(404, 'moment_not_found', 'Moment not found');
}

export function addMomentRoutes(app: Hono, state: State): void {
  /** Oldest first. */
  let storedMoments: StoredMoment[] = [];
  const findById = (id: string) => storedMoments.find(({moment}) => moment.id === id);
  const listReady = (roundId: string) =>
    storedMoments
      .filter(({moment, video}) => video && moment.roundId === roundId)
      .map(({moment}) => moment);

  state.contentFinders.set('moment', (round, id) =>
    listReady(round.id).some(moment => moment.id === id),
  );
  state.hooks.on('roundDeleting', round => {
    storedMoments = storedMoments.filter(({moment}) => moment.roundId !== round.id);
  });
  state.hooks.on('memberDeleting', (_round, member) => {
    storedMoments = storedMoments.filter(({moment}) => moment.authorId !== member.id);
  });

  app.post('/moments', async context => {
    requireEntitlement(requireDevice(state, context));
    const upload = await readUpload(context);
    const access = requireMember(state, context, upload.roundId);
    const existing = findById(upload.id);
    if (existing) {
      if (existing.moment.authorId !== access.member.id) {
        throw new HttpError(409, 'id_conflict', `Moment id ${upload.id} belongs to another member`);
      }
      return context.json(toUpload(existing), 202);
    }
    if (access.member.role === 'viewer') {
      throw new HttpError(403, 'players_only', 'Only the host and the players can post a Moment');
    }
    requireUnmuted(access);
    const moment = buildMoment(access, upload);
    const stored = {moment, video: upload.video};
    storedMoments.push(stored);
    publishWrite(state, access.round, {type: 'moment', momentId: moment.id, moment});
    return context.json(toUpload(stored), 202);
  });

  app.get('/moments/:momentId', context => {
    const device = requireDevice(state, context);
    const stored = findById(context.req.param('momentId')) ?? throwNotFound();
    const {roundId, authorId} = stored.moment;
    const author = state.rounds.get(roundId)?.members.find(({id}) => id === authorId);
    return author?.device === device ? context.json(toUpload(stored)) : throwNotFound();
  });

  app.delete('/moments/:momentId', context => {
    const stored = findById(context.req.param('momentId')) ?? throwNotFound();
    const {id, roundId, authorId} = stored.moment;
    const {round, member} = requireMember(state, context, roundId);
    if (member.role !== 'host' && authorId !== member.id) {
      throw new HttpError(403, 'host_only', 'Only the host or the author can delete a Moment');
    }
    if (stored.video) {
      stored.video = null;
      publishWrite(state, round, {type: 'moment', momentId: id, moment: null});
    }
    return context.body(null, 204);
  });

  app.get('/rounds/:code/moments', context => {
    const round = getRoundByCode(state, context.req.param('code'));
    const moments = listReady(round.id);
    const {page, nextBefore} = takePage(context, moments, DEFAULT_PAGE_SIZE);
    return context.json({moments: page, nextBefore});
  });

  app.get('/media/moments/*', context => {
    const {path} = context.req;
    const stored = storedMoments.find(({moment}) =>
      [moment.videoUrl, moment.thumbUrl].includes(path),
    );
    const video = stored?.video ?? throwNotFound();
    return path === stored?.moment.videoUrl
      ? sendVideo(context, video)
      : context.body(THUMBNAIL_PNG, 200, {'Content-Type': 'image/png'});
  });
}
