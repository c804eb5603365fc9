const QUOTED_WORD = /["'`]([a-z0-9-]+)(?=["'`])/g;

// The part of `glyphMap` that the source texts could show. A name travels through props and tables,
// so any quoted one counts: a spare icon costs about 50 bytes.
export function iconsNamed(sources, glyphMap) {
  const words = new Set(
    sources.flatMap((source) => [...source.matchAll(QUOTED_WORD)].map(([, word]) => word)),
  );
  return Object.fromEntries(Object.entries(glyphMap).filter(([name]) => words.has(name)));
}
