import type { INestApplicationContext } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import type { Command } from 'commander';
import { AnswersService } from '../answers/answers.service.js';
import { CommentsService } from '../comments/comments.service.js';
import { InputError } from '../organizations/input-error.js';
import { QuestionsService } from '../questions/questions.service.js';
import type { CommandContext } from './command-context.js';
import { type ContentReference, parseContentLink } from './content-link.js';

function removeContent(
  app: INestApplicationContext,
  { kind, id }: ContentReference,
): Promise<void> {
  switch (kind) {
    case 'question':
      return app.get(QuestionsService).removeQuestion(id);
    case 'answer':
      return app.get(AnswersService).removeAnswer(id);
    case 'comment':
      return app.get(CommentsService).removeComment(id);
  }
}

export function addContentCommands(program: Command, { runAction }: CommandContext): void {
  program
    .command('remove-content')
    .description('remove a question, answer or comment, without showing its author')
    .argument('<link>', "the item's link, as copied in the app")
    .action((link: string) =>
      runAction(async app => {
        const content = parseContentLink(link.trim());
        await removeContent(app, content).catch(error => {
          if (!(error instanceof ApiError)) throw error;
          throw new InputError({
            link: `This ${content.kind} does not exist or is already deleted`,
          });
        });
        return `Removed the ${content.kind}.`;
      }),
    );
}
