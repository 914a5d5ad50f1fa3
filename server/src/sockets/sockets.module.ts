import { Module } from '@nestjs/common';
import { RoomBroadcaster } from './room-broadcaster.js';
import { SocketServer } from './socket-server.js';

@Module({ providers: [SocketServer, RoomBroadcaster], exports: [SocketServer, RoomBroadcaster] })
export class SocketsModule {}
