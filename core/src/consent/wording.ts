export type WordingSection = { heading: string | null; lines: string[] };

/** Short, and neither a sentence nor an item of a list. */
const HEADING = /^(?![-–•*☑☐]).{0,59}[^.,;!。،]$/u;

/** Plain text as a document: blank lines part its sections, and a short first line heads one. */
export const wordingSections = (wording: string): WordingSection[] =>
  wording.split(/\n\s*\n/).map((section) => {
    const [first = '', ...rest] = section.split('\n');
    return rest.length > 0 && HEADING.test(first.trim())
      ? { heading: first, lines: rest }
      : { heading: null, lines: [first, ...rest] };
  });
