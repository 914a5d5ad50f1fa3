import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  type AnswerListQuery,
  answerListQuerySchema,
  answerPageSchema,
  answerSchema,
  type AnswerTextRequest,
  answerTextSchema,
  type CreateAnswerRequest,
  createAnswerSchema,
  similarAnswersSchema,
} from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith, RespondsWithNoContent } from '../http/decorators.js';
import { AnswerListService } from './answer-list.service.js';
import { AnswersService } from './answers.service.js';

@Controller()
export class AnswersController {
  constructor(
    private readonly answers: AnswersService,
    private readonly answerList: AnswerListService,
  ) {}

  @Get('questions/:id/answers')
  @RespondsWith(answerPageSchema)
  listAnswers(
    @CurrentViewer() viewer: Viewer,
    @IdParam() questionId: string,
    @Query({ schema: answerListQuerySchema }) query: AnswerListQuery,
  ) {
    return this.answerList.listAnswers(viewer, questionId, query);
  }

  /** A POST, which keeps draft text out of URLs and so out of proxy logs. */
  @Post('questions/:id/similar-answers')
  @RespondsWith(similarAnswersSchema)
  findSimilarAnswers(
    @CurrentViewer() viewer: Viewer,
    @IdParam() questionId: string,
    @Body({ schema: answerTextSchema }) request: AnswerTextRequest,
  ) {
    return this.answerList.findSimilarAnswers(viewer, questionId, request.text);
  }

  @Post('answers')
  @RespondsWith(answerSchema, HttpStatus.CREATED)
  createAnswer(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createAnswerSchema }) request: CreateAnswerRequest,
  ) {
    return this.answers.createAnswer(viewer, request);
  }

  @Get('answers/:id')
  @RespondsWith(answerSchema)
  getAnswer(@CurrentViewer() viewer: Viewer, @IdParam() answerId: string) {
    return this.answers.getAnswer(viewer, answerId);
  }

  @Patch('answers/:id')
  @RespondsWith(answerSchema)
  updateAnswer(
    @CurrentViewer() viewer: Viewer,
    @IdParam() answerId: string,
    @Body({ schema: answerTextSchema }) request: AnswerTextRequest,
  ) {
    return this.answers.updateAnswer(viewer, answerId, request.text);
  }

  @Delete('answers/:id')
  @RespondsWithNoContent()
  deleteAnswer(@CurrentViewer() viewer: Viewer, @IdParam() answerId: string) {
    return this.answers.deleteAnswer(viewer, answerId);
  }
}
