import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { idSchema, LIMITS, photoPathOf, photoQuerySchema, photoSchema } from '@chagok/contract';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { Refusal } from '../Refusal';
import { addPhoto, readPhoto } from '../services/photos';
import { withUploadFile } from '../services/uploadFolders';

const uploadSchema = z.object({ id: idSchema, photo: z.file() });

export const jpegResponse = {
  description: 'The photo',
  content: {
    'image/jpeg': { schema: z.instanceof(Buffer).meta({ type: 'string', format: 'binary' }) },
  },
};

function tooLarge(): Refusal {
  const message = `A photo may be at most ${LIMITS.photoBytes / 1024 ** 2} MB.`;
  return new Refusal('photo_too_large', message, 'photo');
}

/** Streams the `photo` part to `file`, so that uploads take no memory, and gives the `id` part. */
async function receiveUpload(request: FastifyRequest, file: string): Promise<string> {
  let id: unknown;
  let hasPhoto = false;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        if (part.fieldname === 'id') id = part.value;
        continue;
      }
      hasPhoto = part.fieldname === 'photo';
      part.file.once('limit', () => part.file.destroy(tooLarge()));
      await pipeline(part.file, createWriteStream(file));
    }
  } catch (error) {
    // Browsers read no answer until they have sent the whole body, so the rest is let through.
    request.raw.unpipe().resume();
    const { code, syscall } = error as FastifyError & NodeJS.ErrnoException;
    if (syscall) throw error;
    if (code === 'photo_too_large' || code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal(
      'invalid',
      'body: must be a multipart form with one id and one photo',
      'body',
    );
  }
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) throw new Refusal('invalid', 'id: must be a UUID', 'id');
  if (!hasPhoto) throw new Refusal('invalid', 'photo: must be a file', 'photo');
  return parsedId.data;
}

export async function photoRoutes(api: Api): Promise<void> {
  const { context } = api;
  await api.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 100 },
  });

  api.post(
    '/photos',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or WebP photo',
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: { 201: photoSchema },
      },
      // The body is a stream, which `receiveUpload` checks as it arrives.
      validatorCompiler: () => () => true,
    },
    (request, reply) =>
      withUploadFile(async (file) => {
        const id = await receiveUpload(request, file);
        await addPhoto(context, request.caller.userId, id, file);
        reply.code(201);
        return { id, path: photoPathOf(id) };
      }),
  );

  api.get(
    '/photos/:id',
    {
      schema: {
        summary: "Read one's own photo",
        params: z.object({ id: idSchema }),
        querystring: photoQuerySchema,
        response: { 200: jpegResponse },
      },
    },
    async ({ caller, params, query }, reply) => {
      const photo = await readPhoto(context, caller.userId, params.id, query.size);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .send(photo);
    },
  );
}
