import { OutboxScreen } from './OutboxScreen.js';

export const syncScreens = { full: { Outbox: OutboxScreen } };
