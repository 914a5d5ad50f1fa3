import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

/** The access token and refresh token of one token response. */
@Entity('token_pairs')
export class TokenPairEntity {
  @PrimaryColumn('text') accessTokenHash!: string;
  @Column('text') refreshTokenHash!: string;
  @Column('uuid') sessionId!: string;
  /** The number of rotations between the sign-in and this pair. */
  @Column('integer') generation!: number;
  @TimestampColumn() accessExpiresAt!: Date;
  /** Null until the refresh token is superseded, then the end of its grace period. */
  @TimestampColumn({ nullable: true }) refreshExpiresAt!: Date | null;
}
