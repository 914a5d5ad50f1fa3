import { Column } from 'typeorm';

/** Millisecond precision, as in `Date`: finer values would make cursors skip or repeat rows. */
export function TimestampColumn({ nullable = false } = {}): PropertyDecorator {
  return Column({ type: 'timestamptz', precision: 3, nullable });
}
