import { createTextSchema, emailSchema, roleSchema, TEXT_LIMITS } from '@upwell/contract';
import * as z from 'zod/mini';

/** The name of an organization, member or group: one line, with single spaces. */
export const nameSchema = z.pipe(
  z.string().check(
    z.normalize(),
    z.overwrite(text => text.replace(/\s+/g, ' ')),
  ),
  createTextSchema(TEXT_LIMITS.name),
);

/** A domain is valid exactly if addresses in it are. */
export const domainSchema = z.string().check(
  z.trim(),
  z.toLowerCase(),
  z.refine(domain => emailSchema.safeParse(`member@${domain}`).success),
);

const roleTextSchema = z.pipe(z.string().check(z.toLowerCase()), roleSchema);

export const newOrganizationSchema = z.object({
  name: nameSchema,
  domain: domainSchema,
  /** The first admin's email address. */
  admin: emailSchema,
  adminName: z.optional(nameSchema),
});
export type NewOrganization = z.input<typeof newOrganizationSchema>;

export const newMemberSchema = z.object({
  email: emailSchema,
  name: nameSchema,
  role: z.optional(roleTextSchema),
});
export type NewMember = z.input<typeof newMemberSchema>;

export const memberChangesSchema = z.object({ name: nameSchema, role: roleTextSchema });
export type MemberChanges = z.input<typeof memberChangesSchema>;

export const groupSchema = z.object({ name: nameSchema });
