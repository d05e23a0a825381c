import { sql } from 'kysely';
import { z } from 'zod';
import { OPEN } from './schemas.js';

export function healthRoutes(app, { db }) {
  app.get('/health', {
    schema: {
      summary: 'Answers 200 while the database does, and 503 otherwise',
      security: OPEN,
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: (_request, reply) =>
      sql`select 1`.execute(db).then(
        () => ({ status: 'ok' }),
        () => reply.code(503).send({ error: 'server_error' }),
      ),
  });
}
