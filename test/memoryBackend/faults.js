// Ways for the memory backend to misbehave. Resolving to null drops the connection.
import { setTimeout as wait } from 'node:timers/promises';
import { refusing } from './createMemoryBackend.js';

export const unreachable = () => null;
export const delaying = (ms) => (_request, answer) => wait(ms).then(answer);
export const answering = (status, code) => () => refusing(status, code);
export const losingReplies = (_request, answer) => answer().then(() => null);
export const hotelPage = (status) => () => ({ status, body: '<h1>Welcome to our hotel</h1>' });

export const only = (matches, fault) => (request, answer) =>
  matches(request) ? fault(request, answer) : answer();
