import {Hono} from 'hono';
import {cors} from 'hono/cors';

import {addBillingRoutes} from './billing';
import {addChatRoutes} from './chat';
import {addDeviceRoutes} from './devices';
import {addDuelRoutes} from './duels';
import {HttpError} from './errors';
import {addLiveRoutes} from './live';
import {addMemberRoutes} from './members';
import {addMomentRoutes} from './moments';
import {addPressRoutes} from './presses';
import {addRoundRoutes} from './rounds';
import {addScoreRoutes} from './scores';
import {addSettlementRoutes} from './settlement';
import type {State} from './state';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Builds the stand-in for the API. It has the same routes, and no rate or size limits. */
export function createApp(state: State): Hono {
  const app = new Hono();
  app.use(
    cors({
      origin: origin => (LOCAL_ORIGIN.test(origin) ? origin : null),
      exposeHeaders: ['*'],
    }),
  );
  app.use(async (context, next) => {
    await next();
    context.header('X-Server-Time', String(Date.now()));
  });
  app.notFound(context => context.json({code: 'not_found', message: 'Not Found'}, 404));
  app.onError((error, context) => {
    if (error instanceof HttpError) {
      return context.json({code: error.code, message: error.message}, error.status);
    }
    console.error(error);
    return context.json({code: 'internal_error', message: error.message}, 500);
  });

  app.on('GET', ['/health', '/ready'], context => context.json({status: 'ok'}));
  addDeviceRoutes(app, state);
  addRoundRoutes(app, state);
  addMemberRoutes(app, state);
  addScoreRoutes(app, state);
  addPressRoutes(app, state);
  addSettlementRoutes(app, state);
  addChatRoutes(app, state);
  addBillingRoutes(app, state);
  addMomentRoutes(app, state);
  addDuelRoutes(app, state);
  addLiveRoutes(app, state);
  return app;
}
