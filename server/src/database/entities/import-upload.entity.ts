import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import type { ImportPlan, ImportSummary } from '../../member-import/import-plan.js';
import { TimestampColumn } from './timestamp-column.js';

/** A member file in the admin portal, from its upload until its result has been read. */
@Entity('import_uploads')
export class ImportUploadEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') orgId!: string;
  @Column('text') status!: 'preview' | 'running' | 'succeeded' | 'failed';
  /** Cleared when the import ends, because an HR export can hold more than Upwell reads. */
  @Column('bytea', { nullable: true, select: false }) file!: Buffer | null;
  /** The first entries of the plan. */
  @Column('jsonb') preview!: Pick<ImportPlan, 'changes' | 'newGroups'>;
  @Column('jsonb') summary!: ImportSummary;
  @Column('integer') savedCount!: number;
  @Column('jsonb') problems!: string[];
  @TimestampColumn() createdAt!: Date;
}
