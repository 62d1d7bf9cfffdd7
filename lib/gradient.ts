import { GRADIENTS, type Gradient } from "@/constants/theme";

const COVER_GRADIENTS = Object.values(GRADIENTS);
const HASH_MODULUS = 65_521;

/** Maps an id to a gradient, so that a course or a person has one colour on every screen. */
export function getGradient(id: string): Gradient {
  const hash = [...id].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return COVER_GRADIENTS[hash % COVER_GRADIENTS.length];
}
