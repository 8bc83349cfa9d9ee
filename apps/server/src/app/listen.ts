import {isIPv6, type AddressInfo} from 'node:net';
import type {FastifyInstance} from 'fastify';
import type {Settings} from '../config/settings';
import {CommandError} from '../errors/commandError';
import {faultCode} from '../errors/faults';

/** Logs each refusal by its route's pattern: the address itself can hold a search term or an id. */
export const logRefusals = (app: FastifyInstance): void =>
  void app.addHook('onResponse', (request, reply, done) => {
    if (reply.statusCode >= 400) request.log.info({method: request.method, route: request.routeOptions.url, status: reply.statusCode}, 'refused');
    done();
  });

/** Returns the server's address. */
export const listen = async (app: FastifyInstance, {HOST, PORT}: Settings): Promise<string> => {
  await app.ready();
  await app.listen({host: HOST, port: PORT, listenTextResolver: () => 'started'}).catch((error: unknown) => {
    const code = faultCode(error);
    if (code === 'EADDRINUSE') throw new CommandError(`Port ${PORT} is in use. Stop what is using it, or set PORT to another.`);
    throw new CommandError(`Cannot listen on ${HOST}, port ${PORT} (${code}). Check HOST and PORT.`);
  });
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(app.server.address() as AddressInfo).port}`;
};

/** Finishes the requests under way. Node drops only the connections that are idle when it starts to close, so the others are dropped as they finish. */
export const stopListening = async (app: FastifyInstance): Promise<void> => {
  const dropIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  await app.close();
  clearInterval(dropIdle);
};
