import { hash, verify } from '@node-rs/argon2';
import { accountProblems } from '@tender-finder/domain/accounts';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ProblemError } from '../../platform/http';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// The library's list is mostly English, and leaves repeats to its own scorer.
const COMMON_PATTERNS = [
  /^(senha|minhasenha|mudar|brasil|licita[cç][aã]o|empresa|teste|admin)[\d@#!.]*$/,
  /^(.{1,4})\1+$/,
  /^0?12345678(90?)?$/,
];

// The same accented password may arrive composed or decomposed.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Refuses a common password, and hashes any other with Argon2id. */
export async function hashNewPassword(password: string): Promise<string> {
  const lowerCased = normalizePassword(password).toLowerCase();
  if (
    COMMON_PASSWORDS.has(lowerCased) ||
    COMMON_PATTERNS.some((pattern) => pattern.test(lowerCased))
  ) {
    throw new ProblemError(
      accountProblems.commonPassword,
      'password is on the list of common passwords',
    );
  }
  return hash(normalizePassword(password));
}

/** Takes the same time without a `passwordHash`, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hash(password);
  return false;
}
