import { z } from 'zod/v3';

export const CODE_LENGTH = 6;

/** Checks only the shape of an address. The server decides whether it is valid. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
});

/** Extracts the code from typed or pasted `text`, such as "481 220" or full-width digits. */
export function parseCode(text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits.slice(0, CODE_LENGTH);
}
