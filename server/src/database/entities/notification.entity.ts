import type { NotificationType } from '@upwell/contract';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { TimestampColumn } from './timestamp-column.js';

/** Stores no actor and no text: both would outlive a change of anonymity. */
@Entity('notifications')
export class NotificationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('uuid') recipientId!: string;
  @Column('text') type!: NotificationType;
  @Column('uuid') questionId!: string;
  @Column('uuid', { nullable: true }) answerId!: string | null;
  @Column('uuid', { nullable: true }) commentId!: string | null;
  @Column('boolean') read!: boolean;
  @TimestampColumn() createdAt!: Date;
}
