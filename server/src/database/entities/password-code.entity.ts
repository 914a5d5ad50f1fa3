import { Column, Entity, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

@Entity('password_codes')
export class PasswordCodeEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @Column('text') codeHash!: string;
  @Column('integer') failureCount!: number;
  @TimestampColumn() expiresAt!: Date;
}
