import { z } from 'zod';
import { idRule, millisecondsRule, TAP_TYPES, tapRule } from '#core';
import { findWidgetCaller } from '../models/widgets.js';
import { authenticateWith, bearerOf } from '../plugins/bearer.js';
import { SMALL_BODY_BYTES } from '../plugins/jsonBodies.js';
import { issueWidgetToken, syncWidget } from '../services/widgets.js';
import { uncheckedList } from './sync.js';

export function widgetRoutes(app, context) {
  app.post('/widget/token', {
    schema: {
      summary: "A token for this phone's widget, which opens /widget/sync and nothing else",
      response: { 200: z.object({ token: z.string() }) },
    },
    handler: (request) => issueWidgetToken(context, request.caller, bearerOf(request)),
  });

  app.post('/widget/sync', {
    onRequest: authenticateWith(findWidgetCaller),
    bodyLimit: SMALL_BODY_BYTES,
    schema: {
      summary: "Stores a widget's taps, and gives the times of the last feed and diaper",
      security: [{ bearer: [] }],
      body: z.object({
        household_id: idRule,
        now: millisecondsRule,
        taps: uncheckedList(tapRule),
        // Apart from `taps`, which a server that knows of one child would store as the first child's.
        child: z.object({ id: idRule, taps: uncheckedList(tapRule) }).optional(),
      }),
      response: {
        200: z.object({
          latest: z.partialRecord(z.enum(TAP_TYPES), millisecondsRule),
          baby_id: z.string().optional(),
        }),
      },
    },
    handler: ({ caller, body }) => syncWidget(context, caller, body),
  });
}
