/** Omits i, l, o and 0, which are easily misread. Its length divides 256, so there is no bias. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz123456789';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 5;

function generateGroup(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(GROUP_LENGTH));
  return Array.from(bytes, byte => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns 75 random bits in a form that is easy to type on a tablet. */
export function generatePassword(): string {
  return Array.from({length: GROUP_COUNT}, generateGroup).join('-');
}
