import { hash, verify } from '@node-rs/argon2';

/** Hashes with the library's default algorithm, Argon2id. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in whether they emit composed or decomposed accents.
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    // Equal work for an unknown account keeps its absence out of the response time.
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
