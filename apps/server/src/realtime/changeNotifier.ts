import type { Database } from '../database/database';
import type { ServerEvent } from './serverEvents';

/** Carries events to every server process, including the one that publishes them. */
export interface ChangeNotifier {
  /** With `transaction`, the events are delivered when it commits, and never if it rolls back. */
  publishEvents(events: ServerEvent[], transaction?: Database): Promise<void>;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}
