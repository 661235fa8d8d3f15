import { type Actor, canDispatch } from '@tiedown/domain';
import once from 'lodash/once.js';

import type { Audience, ServerEvent } from './serverEvents';

export interface SocketConnection {
  actor: Actor;
  sendText: (text: string) => void;
  /** Closes the socket if its session has ended or its user's role has changed. */
  verifyAccess: () => void;
  /** Closes the socket, so that the phone reconnects and pulls. */
  requestReconnect: () => void;
}

export type SocketRegistry = ReturnType<typeof createSocketRegistry>;

function listAudiences({ id, orgId, role }: Actor): Audience[] {
  const audiences: Audience[] = [`user:${id}`, `organisation:${orgId}`];

  return canDispatch(role) ? [...audiences, `dispatchers:${orgId}`] : audiences;
}

/** Creates the index of this process's authenticated sockets, which delivers events to them. */
export function createSocketRegistry() {
  const connectionsByAudience = new Map<Audience, Set<SocketConnection>>();

  function findConnections(audiences: Audience[]): Set<SocketConnection> {
    return new Set(
      audiences.flatMap((audience) => [...(connectionsByAudience.get(audience) ?? [])]),
    );
  }

  function addConnection(connection: SocketConnection): void {
    for (const audience of listAudiences(connection.actor)) {
      const connections = connectionsByAudience.get(audience) ?? new Set();
      connectionsByAudience.set(audience, connections.add(connection));
    }
  }

  function removeConnection(connection: SocketConnection): void {
    for (const audience of listAudiences(connection.actor)) {
      const connections = connectionsByAudience.get(audience);
      connections?.delete(connection);
      if (connections?.size === 0) connectionsByAudience.delete(audience);
    }
  }

  function deliverEvent(event: ServerEvent): void {
    if (event.type === 'frame') {
      const getText = once(() => JSON.stringify(event.frame));
      for (const connection of findConnections(event.audiences)) connection.sendText(getText());
    } else if (event.type === 'access_changed') {
      for (const connection of findConnections([`user:${event.userId}`])) connection.verifyAccess();
    } else if (event.type === 'reconnected') {
      const audiences = [...connectionsByAudience.keys()];
      for (const connection of findConnections(audiences)) connection.requestReconnect();
    }
  }

  return { addConnection, removeConnection, deliverEvent };
}
