import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('organization_domains')
export class OrganizationDomainEntity {
  @PrimaryColumn('text') domain!: string;
  @Column('uuid') orgId!: string;
}
