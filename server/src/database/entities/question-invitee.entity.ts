import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One member of a selected audience. An organization-wide audience has no rows. */
@Entity('question_invitees')
export class QuestionInviteeEntity {
  @PrimaryColumn('uuid') questionId!: string;
  @PrimaryColumn('uuid') memberId!: string;
  @Column('uuid') orgId!: string;
}
