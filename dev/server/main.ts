// The in-memory server. It needs no database, and forgets everything when it stops.

import {getRequestListener} from '@hono/node-server';
import {createServer} from 'node:http';

import {createApp} from './app';
import {addSockets} from './sockets';
import {createState} from './state';

const state = createState();
const server = createServer(getRequestListener(createApp(state).fetch));
addSockets(server, state);
server.listen(Number(process.env.PORT ?? 8000), '127.0.0.1');
