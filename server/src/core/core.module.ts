import { type DynamicModule, Module } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Mailer } from '../mail/mailer.js';
import { Clock } from './clock.js';
import { Logger } from './logger.js';
import { Settings } from './settings.js';

export interface CoreDependencies {
  settings: Settings;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  dataSource: DataSource;
}

/** Makes the outside connections that an entry point hands in injectable everywhere. */
@Module({})
export class CoreModule {
  static register(dependencies: CoreDependencies): DynamicModule {
    const providers = [
      { provide: Settings, useValue: dependencies.settings },
      { provide: Mailer, useValue: dependencies.mailer },
      { provide: Clock, useValue: dependencies.clock },
      { provide: Logger, useValue: dependencies.logger },
      { provide: DataSource, useValue: dependencies.dataSource },
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }
}
