import type { DataSource, EntityManager } from 'typeorm';

export interface Transaction {
  manager: EntityManager;
  /** Defers `callback` until the commit. A rollback discards it. */
  afterCommit: (callback: () => void) => void;
}

export async function runTransaction<Result>(
  dataSource: DataSource,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await dataSource.transaction(manager =>
    work({ manager, afterCommit: callback => callbacks.push(callback) }),
  );
  for (const callback of callbacks) callback();
  return result;
}
