import { Injectable } from '@nestjs/common';
import type { ServerEventName, ServerEvents } from '@upwell/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SocketServer } from './socket-server.js';

const SOCKETS_PER_SLICE = 100;

type ServerEvent = {
  [Name in ServerEventName]: [Name, ...Parameters<ServerEvents[Name]>];
}[ServerEventName];

interface Recipients {
  room: string;
  exceptRoom?: string;
}

/**
 * Sends events in order, to a slice of a room at a time. Writing to thousands of sockets in one turn
 * of the event loop would hold up every request.
 */
@Injectable()
export class RoomBroadcaster {
  private readonly enqueue = pLimit(1);
  private readonly publish: (message: [Recipients, ServerEvent]) => void;

  constructor(private readonly sockets: SocketServer) {
    this.publish = sockets.createChannel('room:event', ([recipients, event]) =>
      this.emitLocally(recipients, () => event),
    );
  }

  /** Reaches the room's sockets on every instance. */
  emitEvent(recipients: Recipients, ...event: ServerEvent): void {
    this.publish([recipients, event]);
  }

  /** Calls `createEvent` once all earlier events are sent. */
  emitLocally({ room, exceptRoom }: Recipients, createEvent: () => ServerEvent): Promise<void> {
    return this.enqueue(async () => {
      const [name, ...payload] = createEvent();
      for (const socketIds of this.sliceRoom(room)) {
        this.sockets.io.local
          .to(socketIds)
          .except(exceptRoom ?? [])
          .emit(name, ...payload);
        if (socketIds.length === SOCKETS_PER_SLICE) await yieldToEventLoop();
      }
    });
  }

  /** Yields non-empty slices of socket ids, without sockets that leave before their turn. */
  private *sliceRoom(room: string): Generator<string[]> {
    const socketIds: string[] = [];
    for (const socketId of this.sockets.io.sockets.adapter.rooms.get(room) ?? []) {
      socketIds.push(socketId);
      if (socketIds.length === SOCKETS_PER_SLICE) yield socketIds.splice(0);
    }
    if (socketIds.length > 0) yield socketIds;
  }
}
