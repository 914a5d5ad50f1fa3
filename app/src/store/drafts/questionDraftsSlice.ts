import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { audienceKindSchema, audienceSelectionSchema, fieldIssueSchema } from '@upwell/contract';
import * as z from 'zod/mini';
import type { Table } from '../cache/cacheState';

const questionValuesSchema = z.object({
  title: z.string(),
  details: z.string(),
  anonymous: z.boolean(),
  audience: audienceKindSchema,
  selection: audienceSelectionSchema,
  closesAt: z.nullable(z.string()),
});
export type QuestionValues = z.infer<typeof questionValuesSchema>;

/**
 * Holds only the fields that the writer changed, so that an old draft of an edit cannot revert the
 * others. Stored on the device across app upgrades: a new field must be optional.
 */
export const questionDraftSchema = z.extend(z.partial(questionValuesSchema), {
  /** The id that the question is posted with, so that a retry makes no second question. */
  id: z.string(),
  /** Why the last attempt to post refused the title or the details. */
  textIssues: z.optional(
    z.partial(z.object({ title: fieldIssueSchema, details: fieldIssueSchema })),
  ),
});
export type QuestionDraft = z.infer<typeof questionDraftSchema>;

/** The draft of an edit is keyed by its question's id. */
export const NEW_QUESTION_DRAFT_KEY = 'new';

const initialState: Table<QuestionDraft> = {};

export const questionDraftsSlice = createSlice({
  name: 'questionDrafts',
  initialState,
  reducers: {
    questionDraftSaved(drafts, { payload }: PayloadAction<{ key: string; draft: QuestionDraft }>) {
      drafts[payload.key] = payload.draft;
    },
    questionDraftDiscarded(drafts, { payload: key }: PayloadAction<string>) {
      Reflect.deleteProperty(drafts, key);
    },
  },
  selectors: { selectQuestionDraft: (drafts, key: string) => drafts[key] },
});

export const { questionDraftSaved, questionDraftDiscarded } = questionDraftsSlice.actions;
export const { selectQuestionDraft } = questionDraftsSlice.selectors;
