import { z } from 'zod';
import { OPEN } from './schemas.js';

export function healthRoutes(app, { health }) {
  app.get('/health', {
    schema: {
      summary: 'Answers 200 while the database can be read and written, and 503 otherwise',
      security: OPEN,
      response: { 200: z.object({ status: z.literal('ok'), damaged_records: z.int().optional() }) },
    },
    async handler({ log }, reply) {
      try {
        await health.check();
        // The server still serves everything else, so it must not be taken out of service.
        return { status: 'ok', damaged_records: health.countDamaged() || undefined };
      } catch (err) {
        log.error({ err }, 'Health check failed');
        return reply.code(503).send({ error: 'server_error' });
      }
    },
  });
}
