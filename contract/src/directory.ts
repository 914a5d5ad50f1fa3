import * as z from 'zod/mini';
import { idSchema, searchTextSchema } from './fields.js';
import { MAX_SELECTED_GROUPS, MAX_SELECTED_MEMBERS } from './limits.js';
import { memberSummarySchema } from './members.js';
import { createPageSchema } from './paging.js';

const groupSummarySchema = z.object({ id: z.string(), name: z.string(), memberCount: z.number() });
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export const groupMemberPageSchema = createPageSchema(memberSummarySchema);

/** Without `q`, the result holds the viewer's own groups. */
export const directoryQuerySchema = z.object({ q: z.optional(searchTextSchema) });
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;

export const directoryResultSchema = z.object({
  members: z.array(memberSummarySchema),
  groups: z.array(groupSummarySchema),
});
export type DirectoryResult = z.infer<typeof directoryResultSchema>;

export const audienceKindSchema = z.enum(['org', 'selected']);
export type AudienceKind = z.infer<typeof audienceKindSchema>;

const memberIdsSchema = z.array(idSchema).check(z.maxLength(MAX_SELECTED_MEMBERS));

/** A selected audience is `inviteeIds`, plus the members of `groupIds` except `excludedIds`. */
export const audienceRequestSchema = z.object({
  audience: audienceKindSchema,
  inviteeIds: z.optional(memberIdsSchema),
  groupIds: z.optional(z.array(idSchema).check(z.maxLength(MAX_SELECTED_GROUPS))),
  excludedIds: z.optional(memberIdsSchema),
});
export type AudienceRequest = z.infer<typeof audienceRequestSchema>;

export const audienceCountSchema = z.object({
  inviteeCount: z.number(),
  /** Whether `inviteeCount` includes the viewer. */
  includesViewer: z.boolean(),
});
export type AudienceCount = z.infer<typeof audienceCountSchema>;

/** A selected audience with the names that the picker shows. */
export const audienceSelectionSchema = z.extend(directoryResultSchema, {
  excludedIds: z.array(z.string()),
});
export type AudienceSelection = z.infer<typeof audienceSelectionSchema>;

export const recentAudiencesSchema = z.object({ items: z.array(audienceSelectionSchema) });
