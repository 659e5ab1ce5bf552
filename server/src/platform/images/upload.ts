import {randomUUID} from 'node:crypto';
import {open, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {UPLOADS_AT_ONCE} from '@group-fitness/domain/ceilings';
import {MAX_IMAGE_MEGABYTES} from '@group-fitness/domain/images';
import {problem} from '@group-fitness/domain/messages/problems';
import type {FastifyRequest} from 'fastify';
import {Lanes} from '../lanes';
import {invalidInput, Refusal} from '../refusal';
import {cleanImage, type CleanImage, type ImageSize} from './clean';

const MAX_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
/** Room for the form's own lines around a file of the largest size. */
const FORM_BYTES = 64 * 1024;

// Bounds the disk that one person's waiting uploads take.
const uploaders = new Lanes(UPLOADS_AT_ONCE, 0);

interface Upload {
  request: FastifyRequest;
  caller: {id: string};
}

/** Reads the file in a multipart `field` and cleans it, or refuses with the reason. */
export function receiveImage(
  upload: Upload,
  field: string,
  size: ImageSize,
): Promise<CleanImage> {
  return uploaders.run(upload.caller.id, () =>
    spoolAndClean(upload, field, size),
  );
}

async function spoolAndClean(
  {request, caller}: Upload,
  field: string,
  size: ImageSize,
): Promise<CleanImage> {
  if (!request.isMultipart()) throw new Refusal('unsupported_type');
  if (Number(request.headers['content-length']) > MAX_BYTES + FORM_BYTES)
    throw new Refusal('image_too_large');
  const refuseForm = (): never => {
    throw invalidInput({[field]: problem('file')});
  };

  // Uploads wait their turn on disk, not in memory. The file loses its name at once, so even a crash leaves no copy.
  const path = join(tmpdir(), `group-fitness-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    await rm(path);
    const part = await request
      .file({limits: {fileSize: MAX_BYTES, fields: 10, fieldSize: 1024}})
      .catch(refuseForm);
    if (part?.fieldname !== field) return refuseForm();
    await writeFile(spool, part.file).catch((error: Error) => {
      if ('syscall' in error) throw error;
      refuseForm();
    });
    if (part.file.truncated) throw new Refusal('image_too_large');
    return await cleanImage(
      caller.id,
      async () => {
        const bytes = Buffer.allocUnsafe((await spool.stat()).size);
        return (await spool.read(bytes, 0, bytes.length, 0)).buffer;
      },
      size,
    );
  } finally {
    // A sender that is left half-way would wait for ever, and never read the answer.
    request.raw.unpipe().resume();
    await spool.close();
  }
}
