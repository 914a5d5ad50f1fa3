import type {
  Answer,
  AnswerListRequest,
  AnswerTextRequest,
  AudienceCount,
  AudienceRequest,
  AudienceSelection,
  Comment,
  CommentTextRequest,
  CreateAnswerRequest,
  CreateCommentRequest,
  CreateQuestionRequest,
  Dashboard,
  DirectoryQuery,
  DirectoryResult,
  MarkReadRequest,
  Member,
  MemberSummary,
  NotificationPage,
  Page,
  PageRequest,
  Profile,
  Question,
  QuestionListRequest,
  SendCodeRequest,
  SetPasswordRequest,
  SignInMethod,
  SimilarQuestions,
  SimilarQuestionsRequest,
  StartSignInRequest,
  TokenRequest,
  UnreadCount,
  UnscoredAnswer,
  UpdateProfileRequest,
  UpdateQuestionRequest,
  Visit,
  VoteRequest,
  VoteResult,
} from '@upwell/contract';

export type SignInGrant = Exclude<TokenRequest, { grant: 'refresh' }>;

/**
 * The server's routes. A method rejects with `ApiError` when the server refuses the request, and
 * with `NetworkError` when it does not answer. Tokens never leave the implementation.
 */
export interface Api {
  startSignIn(request: StartSignInRequest): Promise<SignInMethod>;
  sendCode(request: SendCodeRequest): Promise<void>;
  setPassword(request: SetPasswordRequest): Promise<void>;
  signIn(grant: SignInGrant): Promise<void>;
  signOut(): Promise<void>;
  /** Discards this device's tokens without a request. */
  clearTokens(): Promise<void>;

  getProfile(): Promise<Profile>;
  updateProfile(request: UpdateProfileRequest): Promise<Profile>;
  listMembers(page: PageRequest): Promise<Page<Member>>;

  searchDirectory(query: DirectoryQuery): Promise<DirectoryResult>;
  countAudience(request: AudienceRequest): Promise<AudienceCount>;
  listRecentAudiences(): Promise<{ items: AudienceSelection[] }>;
  listGroupMembers(groupId: string, page: PageRequest): Promise<Page<MemberSummary>>;

  listQuestions(query: QuestionListRequest): Promise<Page<Question>>;
  getQuestion(questionId: string): Promise<Question>;
  createQuestion(request: CreateQuestionRequest): Promise<Question>;
  updateQuestion(questionId: string, request: UpdateQuestionRequest): Promise<Question>;
  closeQuestion(questionId: string): Promise<Question>;
  deleteQuestion(questionId: string): Promise<void>;
  visitQuestion(questionId: string): Promise<Visit>;
  getQuestionAudience(questionId: string): Promise<AudienceSelection>;
  getQuestionSelection(questionId: string): Promise<AudienceSelection>;
  findSimilarQuestions(request: SimilarQuestionsRequest): Promise<SimilarQuestions>;
  getDashboard(questionId: string): Promise<Dashboard>;

  listAnswers(questionId: string, query: AnswerListRequest): Promise<Page<Answer>>;
  getAnswer(answerId: string): Promise<Answer>;
  createAnswer(request: CreateAnswerRequest): Promise<Answer>;
  updateAnswer(answerId: string, request: AnswerTextRequest): Promise<Answer>;
  deleteAnswer(answerId: string): Promise<void>;
  findSimilarAnswers(questionId: string, request: AnswerTextRequest): Promise<{ items: Answer[] }>;

  setVote(answerId: string, request: VoteRequest): Promise<VoteResult>;
  getQuickVoteBatch(questionId: string): Promise<{ items: UnscoredAnswer[] }>;
  getQuickVoteCount(questionId: string): Promise<{ count: number }>;

  listComments(answerId: string, page: PageRequest): Promise<Page<Comment>>;
  createComment(answerId: string, request: CreateCommentRequest): Promise<Comment>;
  updateComment(commentId: string, request: CommentTextRequest): Promise<Comment>;
  deleteComment(commentId: string): Promise<void>;

  listNotifications(page: PageRequest): Promise<NotificationPage>;
  markNotificationsRead(request: MarkReadRequest): Promise<UnreadCount>;
}
