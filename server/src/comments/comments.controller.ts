import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  commentPageSchema,
  commentSchema,
  type CommentTextRequest,
  commentTextSchema,
  type CreateCommentRequest,
  createCommentSchema,
  type PageQuery,
  pageQuerySchema,
} from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith, RespondsWithNoContent } from '../http/decorators.js';
import { CommentsService } from './comments.service.js';

@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Get('answers/:id/comments')
  @RespondsWith(commentPageSchema)
  listComments(
    @CurrentViewer() viewer: Viewer,
    @IdParam() answerId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.comments.listComments(viewer, answerId, query);
  }

  @Post('answers/:id/comments')
  @RespondsWith(commentSchema, HttpStatus.CREATED)
  createComment(
    @CurrentViewer() viewer: Viewer,
    @IdParam() answerId: string,
    @Body({ schema: createCommentSchema }) request: CreateCommentRequest,
  ) {
    return this.comments.createComment(viewer, answerId, request);
  }

  @Patch('comments/:id')
  @RespondsWith(commentSchema)
  updateComment(
    @CurrentViewer() viewer: Viewer,
    @IdParam() commentId: string,
    @Body({ schema: commentTextSchema }) request: CommentTextRequest,
  ) {
    return this.comments.updateComment(viewer, commentId, request.text);
  }

  @Delete('comments/:id')
  @RespondsWithNoContent()
  deleteComment(@CurrentViewer() viewer: Viewer, @IdParam() commentId: string) {
    return this.comments.deleteComment(viewer, commentId);
  }
}
