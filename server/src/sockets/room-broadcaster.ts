import { Injectable } from '@nestjs/common';
import type { ServerEventName, ServerEvents } from '@upwell/contract';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { coalesceCalls } from '../core/coalesce-calls.js';
import { SocketServer } from './socket-server.js';

const SOCKETS_PER_SLICE = 100;

type ServerEvent = {
  [Name in ServerEventName]: [Name, ...Parameters<ServerEvents[Name]>];
}[ServerEventName];

interface Recipients {
  room: string;
  exceptRoom?: string;
}

interface QueuedEvent {
  exceptRoom?: string;
  createEvent: () => ServerEvent;
}

/**
 * Sends events in order, to a slice of a room at a time. Writing to thousands of sockets in one turn
 * of the event loop would hold up every request.
 */
@Injectable()
export class RoomBroadcaster {
  private readonly queuedEventsByRoom = new Map<string, QueuedEvent[]>();
  private readonly flushRoom = coalesceCalls(room => this.emitQueuedEvents(room));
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

  /** Calls `createEvent` when the room's next pass starts. */
  emitLocally({ room, exceptRoom }: Recipients, createEvent: () => ServerEvent): void {
    const queuedEvents = this.queuedEventsByRoom.get(room) ?? [];
    this.queuedEventsByRoom.set(room, [...queuedEvents, { exceptRoom, createEvent }]);
    void this.flushRoom(room);
  }

  /** One pass sends all queued events, so that a socket's events can share a write. */
  private async emitQueuedEvents(room: string): Promise<void> {
    const queuedEvents = this.queuedEventsByRoom.get(room);
    if (!queuedEvents) return;
    this.queuedEventsByRoom.delete(room);
    const events = queuedEvents.map(({ exceptRoom, createEvent }) => ({
      exceptRoom,
      event: createEvent(),
    }));

    for (const socketIds of this.sliceRoom(room)) {
      for (const { exceptRoom = [], event } of events) {
        const [name, ...payload] = event;
        this.sockets.io.local
          .to(socketIds)
          .except(exceptRoom)
          .emit(name, ...payload);
      }
      if (socketIds.length === SOCKETS_PER_SLICE) await yieldToEventLoop();
    }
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
