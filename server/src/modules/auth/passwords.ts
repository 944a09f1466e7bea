import {hash, verify} from '@node-rs/argon2';

/** The library's defaults are OWASP's: Argon2id with 19 MiB, 2 iterations and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long with no `passwordHash`, so the response time does not reveal who has an account. */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
