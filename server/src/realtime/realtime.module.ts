import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { SocketsModule } from '../sockets/sockets.module.js';
import { RealtimeGateway } from './realtime.gateway.js';

@Module({ imports: [AccessModule, AuthModule, SocketsModule], providers: [RealtimeGateway] })
export class RealtimeModule {}
