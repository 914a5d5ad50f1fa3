import { AnswerEntity } from './answer.entity.js';
import { CommentEntity } from './comment.entity.js';
import { GroupMemberEntity } from './group-member.entity.js';
import { GroupEntity } from './group.entity.js';
import { ImportUploadEntity } from './import-upload.entity.js';
import { MemberEntity } from './member.entity.js';
import { NotificationEntity } from './notification.entity.js';
import { OrganizationDomainEntity } from './organization-domain.entity.js';
import { OrganizationEntity } from './organization.entity.js';
import { PasswordCodeEntity } from './password-code.entity.js';
import { QuestionInviteeEntity } from './question-invitee.entity.js';
import { QuestionVisitEntity } from './question-visit.entity.js';
import { QuestionEntity } from './question.entity.js';
import { SessionEntity } from './session.entity.js';
import { SsoApprovedIssuerEntity } from './sso-approved-issuer.entity.js';
import { SsoCodeEntity } from './sso-code.entity.js';
import { SsoConnectionEntity } from './sso-connection.entity.js';
import { SsoIdentityEntity } from './sso-identity.entity.js';
import { SsoRequestEntity } from './sso-request.entity.js';
import { TokenPairEntity } from './token-pair.entity.js';
import { VerdictEntity } from './verdict.entity.js';
import { VoteEntity } from './vote.entity.js';

export const ENTITIES = [
  AnswerEntity,
  CommentEntity,
  GroupMemberEntity,
  GroupEntity,
  ImportUploadEntity,
  MemberEntity,
  NotificationEntity,
  OrganizationDomainEntity,
  OrganizationEntity,
  PasswordCodeEntity,
  QuestionInviteeEntity,
  QuestionVisitEntity,
  QuestionEntity,
  SessionEntity,
  SsoApprovedIssuerEntity,
  SsoCodeEntity,
  SsoConnectionEntity,
  SsoIdentityEntity,
  SsoRequestEntity,
  TokenPairEntity,
  VerdictEntity,
  VoteEntity,
];
