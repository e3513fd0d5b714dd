/** Each particle's form after a final consonant, and after a vowel. */
export const PARTICLES = {
  topic: ['은', '는'],
  subject: ['이', '가'],
  object: ['을', '를'],
  with: ['과', '와'],
} as const;

const FIRST_SYLLABLE = 0xac00;
const FINALS_PER_VOWEL = 28;

/** Goes by the last Hangul syllable or digit. After Latin text it gives both forms, as Koreans do. */
export function withParticle(word: string, particle: keyof typeof PARTICLES): string {
  const [afterConsonant, afterVowel] = PARTICLES[particle];
  const last = /([가-힣\d])[^가-힣\w]*$/.exec(word)?.[1];
  if (!last) return `${word}${afterConsonant}(${afterVowel})`;
  const endsInVowel = /\d/.test(last)
    ? '2459'.includes(last)
    : (last.charCodeAt(0) - FIRST_SYLLABLE) % FINALS_PER_VOWEL === 0;
  return word + (endsInVowel ? afterVowel : afterConsonant);
}
