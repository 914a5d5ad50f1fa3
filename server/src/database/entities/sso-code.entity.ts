import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

/** A single-use code that the app, or the portal, exchanges for tokens. */
@Entity('sso_codes')
export class SsoCodeEntity {
  @PrimaryColumn('text') codeHash!: string;
  @Column('uuid') memberId!: string;
  @Column('text') codeChallenge!: string;
  @TimestampColumn() expiresAt!: Date;
}
