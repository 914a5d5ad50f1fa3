import type { LarkspurGroupName, LarkspurMemberName } from '../organizations.js';

export interface SampleAnswer {
  text: string;
  votes: [upCount: number, downCount: number];
  /** Without it, an invitee is picked. */
  author?: LarkspurMemberName;
  comments?: string[];
}

export interface SampleQuestion {
  title: string;
  details?: string;
  asker: LarkspurMemberName;
  anonymous: boolean;
  /** Without it, the audience is the whole organization. */
  groupNames?: LarkspurGroupName[];
  /** Hours are relative to the time of seeding, so the past is negative. */
  postedAtHour: number;
  closesAtHour?: number;
  /** When the asker closed it. */
  closedAtHour?: number;
  /** When the test logins last opened the question. Without it, they never have. */
  visitedAtHour?: number;
  /** Oldest first. */
  answers: SampleAnswer[];
}
