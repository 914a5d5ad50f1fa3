import * as z from 'zod/mini';
import {
  emailSchema,
  newPasswordSchema,
  opaqueStringSchema,
  passwordCodeSchema,
} from './fields.js';

export const startSignInSchema = z.object({
  email: emailSchema,
  redirectUri: z.optional(opaqueStringSchema),
  /** The S256 challenge of the app's PKCE verifier. */
  codeChallenge: z.optional(opaqueStringSchema),
  state: z.optional(opaqueStringSchema),
});
export type StartSignInRequest = z.infer<typeof startSignInSchema>;

export const signInMethodSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('password') }),
  z.object({ mode: z.literal('sso'), authUrl: z.string() }),
]);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export const sendCodeSchema = z.object({ email: emailSchema });
export type SendCodeRequest = z.infer<typeof sendCodeSchema>;

export const setPasswordSchema = z.object({
  email: emailSchema,
  code: passwordCodeSchema,
  password: newPasswordSchema,
});
export type SetPasswordRequest = z.infer<typeof setPasswordSchema>;

/** Browsers set it: the refresh token then travels in an HttpOnly cookie, never in a body. */
const useCookie = z.optional(z.boolean());

export const tokenRequestSchema = z.discriminatedUnion('grant', [
  z.object({
    grant: z.literal('password'),
    email: emailSchema,
    password: opaqueStringSchema,
    useCookie,
  }),
  z.object({
    grant: z.literal('sso'),
    code: opaqueStringSchema,
    codeVerifier: opaqueStringSchema,
    useCookie,
  }),
  z.object({
    grant: z.literal('refresh'),
    refreshToken: z.optional(opaqueStringSchema),
    useCookie,
  }),
]);
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const tokensSchema = z.object({
  token: z.string(),
  refreshToken: z.optional(z.string()),
  /** Lifetime of `token`, in seconds. */
  expiresIn: z.number(),
});
export type Tokens = z.infer<typeof tokensSchema>;
