import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { SsoTestResult } from '../../sso/sso-error.js';

/** An organization's provider. New credentials replace the row, which voids pending sign-ins. */
@Entity('sso_connections')
export class SsoConnectionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('text') issuer!: string;
  @Column('text') clientId!: string;
  @Column('text') encryptedClientSecret!: string;
  @Column('boolean') createsMembers!: boolean;
  @Column('text', { nullable: true }) testResult!: SsoTestResult | null;
}
