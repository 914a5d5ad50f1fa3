import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sso_identities')
export class SsoIdentityEntity {
  @PrimaryColumn('uuid') memberId!: string;
  @Column('uuid') orgId!: string;
  @Column('text') issuer!: string;
  @Column('text') subject!: string;
}
