import { Entity, PrimaryColumn } from 'typeorm';

@Entity('sso_approved_issuers')
export class SsoApprovedIssuerEntity {
  @PrimaryColumn('uuid') orgId!: string;
  @PrimaryColumn('text') issuer!: string;
}
