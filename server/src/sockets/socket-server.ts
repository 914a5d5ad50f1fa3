import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import type { ClientEvents, ServerEvents } from '@upwell/contract';
import type { Server as HttpServer } from 'node:http';
import type { Pool } from 'pg';
import { type DefaultEventsMap, Server, type Socket } from 'socket.io';
import type { Viewer } from '../access/viewer.js';
import { Logger } from '../core/logger.js';
import { Settings } from '../core/settings.js';
import { createPostgresAdapter } from './postgres-adapter.js';

const MAX_MESSAGE_BYTES = 10_000;

interface SocketData {
  viewer: Viewer;
}

export type MemberSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

/** Engine.IO makes a system call for each packet of a flush. Corked, they share one. */
function batchSocketWrites({ conn, request }: MemberSocket): void {
  conn.on('flush', () => request.socket.cork());
  conn.on('drain', () => request.socket.uncork());
}

/** Owns the Socket.IO server. Whatever is sent through `io` reaches every instance. */
@Injectable()
export class SocketServer implements OnModuleInit, OnModuleDestroy, OnApplicationShutdown {
  readonly io: Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
  private readonly pool: Pool;
  private readonly listenerStarted: Promise<void>;
  private isClosing = false;

  constructor(settings: Settings, logger: Logger) {
    const { adapter, pool, listenerStarted } = createPostgresAdapter(
      settings.databaseUrl,
      logger,
      () => resetClients(null),
    );
    this.pool = pool;
    this.listenerStarted = listenerStarted;
    this.io = new Server({
      adapter,
      serveClient: false,
      maxHttpBufferSize: MAX_MESSAGE_BYTES,
      allowRequest: (_request, callback) => callback(null, !this.isClosing),
    });
    this.io.on('connection', batchSocketWrites);
    const resetClients = this.createChannel('clients:reset', () => this.closeTransports());
  }

  /** An adapter that is closed before it listens keeps its connection, and shutdown never ends. */
  onModuleInit(): Promise<void> {
    return this.listenerStarted;
  }

  attach(httpServer: HttpServer): void {
    this.io.attach(httpServer);
  }

  /** Returns a function that runs `handler` on every instance, this one included. */
  createChannel<Message>(
    name: string,
    handler: (message: Message) => void,
  ): (message: Message) => void {
    this.io.on(name, handler);
    return message => {
      this.io.serverSideEmit(name, message);
      handler(message);
    };
  }

  getLocalSockets(): MemberSocket[] {
    return [...this.io.sockets.sockets.values()];
  }

  hasLocalSockets(room: string): boolean {
    return this.io.sockets.adapter.rooms.has(room);
  }

  /** Empties `room` of all sockets but those in `exceptRooms`, on this instance first. */
  evictFromRoom(room: string, exceptRooms: string[]): void {
    this.io.local.in(room).except(exceptRooms).socketsLeave(room);
    this.io.in(room).except(exceptRooms).socketsLeave(room);
  }

  disconnectRoom(room: string): void {
    // The adapter publishes before it acts on this instance, so act here first.
    this.io.local.in(room).disconnectSockets(true);
    this.io.in(room).disconnectSockets(true);
  }

  /** Open sockets would keep the HTTP server from closing. */
  onModuleDestroy(): void {
    this.isClosing = true;
    this.io.engine?.close();
  }

  /** Runs after the last request, whose events still have to reach the other instances. */
  async onApplicationShutdown(): Promise<void> {
    await this.flushMessages();
    await this.io.sockets.adapter.close();
    await this.flushMessages();
    await this.pool.end();
  }

  /** The pool serves queries in order, and `end` abandons those that are still queued. */
  private async flushMessages(): Promise<void> {
    await this.pool.query('SELECT 1').catch(() => undefined);
  }

  /** Clients treat a closed transport as a network fault: they reconnect, rejoin and refetch. */
  private closeTransports(): void {
    for (const socket of this.getLocalSockets()) socket.conn.close();
  }
}
