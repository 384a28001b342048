import phraseRows from './generated/phrases.json';

export type PhraseId = keyof typeof phraseRows;

interface Phrase {
  english: string;
  thaana: string;
}

export const PHRASES: Readonly<Record<PhraseId, Phrase>> = phraseRows;
