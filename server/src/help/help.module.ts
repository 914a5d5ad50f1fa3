import { Module } from '@nestjs/common';
import { StaticFilesModule } from '../pages/static-files.module.js';
import { HelpController } from './help.controller.js';

@Module({ imports: [StaticFilesModule], controllers: [HelpController] })
export class HelpModule {}
