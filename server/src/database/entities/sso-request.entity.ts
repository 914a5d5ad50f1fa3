import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

/** The parameters of the leg between the app, or the portal, and this server. */
export interface ClientRequest {
  redirectUri: string;
  codeChallenge: string;
  state: string;
}

export type SsoPurpose =
  { kind: 'sign-in'; client: ClientRequest } | { kind: 'test'; adminId: string };

/** An authorization request that the provider has not answered yet. */
@Entity('sso_requests')
export class SsoRequestEntity {
  @PrimaryColumn('text') stateHash!: string;
  @Column('uuid') connectionId!: string;
  @Column('text') codeVerifier!: string;
  @Column('text') nonce!: string;
  @Column('jsonb') purpose!: SsoPurpose;
  @TimestampColumn() expiresAt!: Date;
}
