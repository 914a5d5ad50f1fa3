import * as z from 'zod/mini';
import { createPageSchema } from './paging.js';

export const roleSchema = z.enum(['member', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const memberSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

const memberSchema = z.extend(memberSummarySchema, { role: roleSchema });
export type Member = z.infer<typeof memberSchema>;

export const memberPageSchema = createPageSchema(memberSchema);

export const profileSchema = z.extend(memberSchema, {
  organization: z.object({ id: z.string(), name: z.string() }),
  pushOptIn: z.boolean(),
  emailOptIn: z.boolean(),
  /** The base of shareable links. Ends with a slash. */
  webAppUrl: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

export const updateProfileSchema = z.object({
  pushOptIn: z.optional(z.boolean()),
  emailOptIn: z.optional(z.boolean()),
});
export type UpdateProfileRequest = z.infer<typeof updateProfileSchema>;
