import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { HOUR_MS, LIMITS } from '#core';
import { openDatabase } from './database/index.js';
import { deleteExpired } from './models/expiry.js';
import { answerError, describeError } from './plugins/errors.js';
import { readJsonBodies } from './plugins/jsonBodies.js';
import { serveWebApp } from './plugins/webApp.js';
import { guardWrites } from './plugins/writes.js';
import { api } from './routes/index.js';
import { createEraser } from './services/eraser.js';
import { createHealth } from './services/health.js';
import { createMailer } from './services/mailer.js';
import { readKeyFile } from './services/secrets.js';
import { createWaiters } from './services/waiters.js';

const SHUTDOWN_GRACE_MS = 2000;

/** Opens the database and builds the server, without listening. Closing it closes the database. */
export async function buildApp(
  config,
  { now = Date.now, mailer, logStream = process.stderr } = {},
) {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 120_000,
    trustProxy: config.trustProxy,
    frameworkErrors: answerError,
    // Only failures are logged, and never a request: a path can hold an invite code.
    logger: { level: 'warn', stream: logStream, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
  });

  const waiters = createWaiters();
  const database = await openDatabase(config, { waiters, log: app.log });
  config.secretKey ??= readKeyFile(config.keyFile);
  const context = {
    config,
    db: database.db,
    waiters,
    health: createHealth(database.db, app.log),
    eraser: createEraser(database, app.log),
    mailer: mailer ?? createMailer(config, app.log),
    now,
    log: app.log,
  };
  app.decorate('context', context);

  // An erasure that a restart cut short goes on.
  context.eraser.run();
  const sweep = setInterval(() => {
    context.eraser.run();
    deleteExpired(context.db, now()).catch((err) => app.log.error({ err }, 'Sweep failed'));
  }, HOUR_MS).unref();
  app.addHook('preClose', async () => {
    waiters.close();
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(sweep);
    await context.eraser.close();
    await database.close();
  });

  readJsonBodies(app);
  guardWrites(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await app.register(api);
  await app.register(serveWebApp);
  return app;
}
