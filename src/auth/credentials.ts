import { z } from 'zod';

export const SHORTEST_PASSWORD = 8;
export const NOT_AN_EMAIL = 'Enter an email address, like name@example.com.';

const email = z.string().trim().min(1).max(254).pipe(z.email(NOT_AN_EMAIL));

export const resetInput = z.object({ email });
export const signInInput = z.object({ email, password: z.string().min(1) });
export const signUpInput = z.object({
  email,
  password: z.string().min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`).max(256),
});

export type Credentials = z.infer<typeof signInInput>;
