import { AnswerEntity } from './answer.entity.js';
import { CommentEntity } from './comment.entity.js';
import { GroupMemberEntity } from './group-member.entity.js';
import { GroupEntity } from './group.entity.js';
import { MemberEntity } from './member.entity.js';
import { NotificationEntity } from './notification.entity.js';
import { OrganizationDomainEntity } from './organization-domain.entity.js';
import { OrganizationEntity } from './organization.entity.js';
import { QuestionInviteeEntity } from './question-invitee.entity.js';
import { QuestionVisitEntity } from './question-visit.entity.js';
import { QuestionEntity } from './question.entity.js';
import { SessionEntity } from './session.entity.js';
import { VerdictEntity } from './verdict.entity.js';
import { VoteEntity } from './vote.entity.js';

export const ENTITIES = [
  AnswerEntity,
  CommentEntity,
  GroupMemberEntity,
  GroupEntity,
  MemberEntity,
  NotificationEntity,
  OrganizationDomainEntity,
  OrganizationEntity,
  QuestionInviteeEntity,
  QuestionVisitEntity,
  QuestionEntity,
  SessionEntity,
  VerdictEntity,
  VoteEntity,
];
