const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{1E800}-\u{1EFFF}]/u;

// Excludes control and format characters, which could disguise where a link leads.
const URL_PATTERN = /https?:\/\/[\p{L}\p{N}][^\s<>"\p{Cc}\p{Cf}\u3001\u3002\uFF0C]*/giu;

export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** The direction of the first letter of `text`, as in Unicode's bidirectional algorithm. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

function trimSentencePunctuation(url: string): string {
  return url.replace(url.includes('(') ? /[.,;:!?'’”\]]+$/ : /[.,;:!?'’”\])]+$/, '');
}

/** Splits `text` into http(s) links and the text between them. The segments join to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    const url = trimSentencePunctuation(match[0]);
    segments.push({ text: text.slice(index, match.index), isLink: false });
    segments.push({ text: url, isLink: true });
    index = match.index + url.length;
  }
  segments.push({ text: text.slice(index), isLink: false });
  return segments.filter(segment => segment.text !== '');
}
