import { createSearchKey } from '@/utils/common/text';

import { getStem, tokenizeText, WORD_PATTERN } from './tokenize';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `title` into words and the text between them, and marks those that `typedText` starts. */
export function splitByMatch(title: string, typedText: string): TextSegment[] {
  const typedWords = tokenizeText(typedText).flatMap((token) => token.split(' '));
  return title.split(WORD_PATTERN).map((text) => {
    const key = createSearchKey(text);
    const isMatch = typedWords.some(
      (word) => key.startsWith(word) || getStem(key) === getStem(word),
    );
    return { text, isMatch };
  });
}
