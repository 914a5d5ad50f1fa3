import { Module } from '@nestjs/common';
import { QuestionAccess } from './question-access.js';

@Module({ providers: [QuestionAccess], exports: [QuestionAccess] })
export class AccessModule {}
