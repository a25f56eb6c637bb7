import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

const sameMachine = /^(::1$|(::ffff:)?127\.)/;

/** Compresses only where it saves time: a long answer that has a network to cross. */
export async function compressLargeAnswers(api: FastifyInstance): Promise<void> {
  api.addHook('onRequest', (request, _reply, done) => {
    if (sameMachine.test(request.ip)) request.headers['x-no-compression'] = 'true';
    done();
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
}
