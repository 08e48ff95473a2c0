import * as z from 'zod/mini';

export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export interface Credentials {
  username: string;
  password: string;
}

const usernameMaxLength = z.maxLength(
  MAX_USERNAME_LENGTH,
  `Use up to ${MAX_USERNAME_LENGTH} characters.`,
);
const passwordMaxLength = z.maxLength(
  MAX_PASSWORD_LENGTH,
  `Use up to ${MAX_PASSWORD_LENGTH} characters.`,
);

export const signInSchema = z.object({
  username: z.string().check(z.trim(), z.minLength(1, 'Enter your username.'), usernameMaxLength),
  password: z.string().check(z.minLength(1, 'Enter your password.'), passwordMaxLength),
});

export const signUpSchema = z.object({
  username: z
    .string()
    .check(
      z.trim(),
      z.minLength(MIN_USERNAME_LENGTH, `Use at least ${MIN_USERNAME_LENGTH} characters.`),
      usernameMaxLength,
      z.regex(
        /^[\p{L}\p{M}\p{N}._-]+$/u,
        'Use only letters, digits, dots, hyphens and underscores.',
      ),
    ),
  password: z
    .string()
    .check(
      z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
      passwordMaxLength,
    ),
});
