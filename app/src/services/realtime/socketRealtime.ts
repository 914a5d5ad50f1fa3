import { ApiError, type ClientEvents, type ServerEvents } from '@upwell/contract';
import { io, type Socket } from 'socket.io-client';
import { REQUEST_TIMEOUT_MS } from '../api/httpTransport';
import { getBackoffDelay } from '../backoff';
import type { TokenManager } from '../tokens/tokenManager';
import type { Realtime, RealtimeListener } from './realtime';

const JOIN_TIMEOUT_MS = 5000;

interface Room {
  subscriberCount: number;
  /** The join on the current connection. Unset after a refusal, so the next subscriber retries. */
  join?: Promise<void>;
}

export class SocketRealtime implements Realtime {
  private readonly rooms = new Map<string, Room>();
  private readonly listeners = new Set<RealtimeListener>();
  private socket?: Socket<ServerEvents, ClientEvents>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly tokenManager: TokenManager,
  ) {}

  subscribe(listener: RealtimeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  connect(): void {
    this.failureCount = 0;
    void this.openSocket();
  }

  disconnect(): void {
    const { socket } = this;
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.socket = undefined;
    socket?.offAny().disconnect();
  }

  retryNow(): void {
    if (this.retryTimer) void this.openSocket();
  }

  joinQuestion(questionId: string): () => void {
    const room = this.rooms.get(questionId) ?? { subscriberCount: 0 };
    this.rooms.set(questionId, room);
    room.subscriberCount += 1;
    room.join ??= this.sendJoin(questionId, room);

    return () => {
      room.subscriberCount -= 1;
      if (room.subscriberCount > 0) return;
      this.rooms.delete(questionId);
      if (this.socket?.connected) this.socket.emit('question:leave', { questionId }, () => {});
    };
  }

  async waitForJoins(): Promise<void> {
    await Promise.all(Array.from(this.rooms.values(), room => room.join));
  }

  private async openSocket(): Promise<void> {
    this.disconnect();
    // The library's reconnection stops after a refused handshake or a disconnect by the server,
    // and token expiry causes both.
    const socket = io(this.apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
      timeout: REQUEST_TIMEOUT_MS,
    });
    this.socket = socket;
    socket.onAny((name, payload) => {
      this.listeners.forEach(listener => listener.onEvent?.({ name, payload }));
    });
    socket.on('disconnect', () => this.scheduleRetry(socket));

    try {
      await this.tokenManager.runWithToken(token => this.sendHandshake(socket, token));
    } catch {
      this.scheduleRetry(socket);
      return;
    }
    for (const [questionId, room] of this.rooms) room.join = this.sendJoin(questionId, room);
    await this.waitForJoins();
    if (socket !== this.socket) return;
    this.failureCount = 0;
    this.listeners.forEach(listener => listener.onConnect?.());
  }

  private sendHandshake(socket: Socket, token: string): Promise<void> {
    return new Promise((resolve, reject) => {
      if (socket !== this.socket) throw new Error('The socket was closed before its handshake');
      socket.auth = { token };
      socket.once('connect', resolve);
      socket.once('connect_error', error => {
        reject(error.message === 'unauthenticated' ? new ApiError('unauthenticated') : error);
      });
      socket.connect();
    });
  }

  private async sendJoin(questionId: string, room: Room): Promise<void> {
    const { socket } = this;
    if (!socket?.connected) return;
    try {
      const { ok, code } = await socket
        .timeout(JOIN_TIMEOUT_MS)
        .emitWithAck('question:join', { questionId });
      if (!ok) room.join = undefined;
      if (code === 'rate_limited' || code === 'unavailable') this.scheduleRetry(socket);
    } catch {
      this.scheduleRetry(socket);
    }
  }

  private scheduleRetry(failedSocket: Socket): void {
    if (failedSocket !== this.socket) return;
    this.disconnect();
    this.retryTimer = setTimeout(() => void this.openSocket(), getBackoffDelay(this.failureCount));
    this.failureCount += 1;
    this.listeners.forEach(listener => listener.onDisconnect?.());
  }
}
