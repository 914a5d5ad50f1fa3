import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  audienceSelectionSchema,
  type CreateQuestionRequest,
  createQuestionSchema,
  type QuestionListQuery,
  questionListQuerySchema,
  questionPageSchema,
  questionSchema,
  type SimilarQuestionsRequest,
  similarQuestionsRequestSchema,
  similarQuestionsSchema,
  type UpdateQuestionRequest,
  updateQuestionSchema,
  visitSchema,
} from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith, RespondsWithNoContent } from '../http/decorators.js';
import { QuestionClosingService } from './question-closing.service.js';
import { QuestionListService } from './question-list.service.js';
import { QuestionsService } from './questions.service.js';

@Controller('questions')
export class QuestionsController {
  constructor(
    private readonly questions: QuestionsService,
    private readonly questionList: QuestionListService,
    private readonly closing: QuestionClosingService,
  ) {}

  @Get()
  @RespondsWith(questionPageSchema)
  listQuestions(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: questionListQuerySchema }) query: QuestionListQuery,
  ) {
    return this.questionList.listQuestions(viewer, query);
  }

  @Post()
  @RespondsWith(questionSchema, HttpStatus.CREATED)
  createQuestion(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createQuestionSchema }) request: CreateQuestionRequest,
  ) {
    return this.questions.createQuestion(viewer, request);
  }

  /** A POST, which keeps draft text out of URLs and so out of proxy logs. */
  @Post('similar')
  @RespondsWith(similarQuestionsSchema)
  findSimilarQuestions(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: similarQuestionsRequestSchema }) request: SimilarQuestionsRequest,
  ) {
    return this.questionList.findSimilarQuestions(viewer, request.title);
  }

  @Get(':id')
  @RespondsWith(questionSchema)
  getQuestion(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.questions.getQuestion(viewer, questionId);
  }

  @Patch(':id')
  @RespondsWith(questionSchema)
  updateQuestion(
    @CurrentViewer() viewer: Viewer,
    @IdParam() questionId: string,
    @Body({ schema: updateQuestionSchema }) request: UpdateQuestionRequest,
  ) {
    return this.questions.updateQuestion(viewer, questionId, request);
  }

  @Delete(':id')
  @RespondsWithNoContent()
  deleteQuestion(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.questions.deleteQuestion(viewer, questionId);
  }

  @Post(':id/close')
  @RespondsWith(questionSchema)
  closeQuestion(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.closing.closeQuestion(viewer, questionId);
  }

  @Post(':id/visit')
  @RespondsWith(visitSchema)
  recordVisit(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.questions.recordVisit(viewer, questionId);
  }

  @Get(':id/audience')
  @RespondsWith(audienceSelectionSchema)
  getAudience(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.questions.getAudience(viewer, questionId);
  }

  @Get(':id/selection')
  @RespondsWith(audienceSelectionSchema)
  getSelection(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.questions.getSelection(viewer, questionId);
  }
}
