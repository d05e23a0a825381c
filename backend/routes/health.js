import { z } from 'zod';
import { OPEN } from './schemas.js';

export function healthRoutes(app, { health }) {
  app.get('/health', {
    schema: {
      summary: 'Answers 200 while the database can be read and written, and 503 otherwise',
      security: OPEN,
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    async handler({ log }, reply) {
      try {
        await health.check();
        return { status: 'ok' };
      } catch (err) {
        log.error({ err }, 'Health check failed');
        return reply.code(503).send({ error: 'server_error' });
      }
    },
  });
}
