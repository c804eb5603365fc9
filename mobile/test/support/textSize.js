// An estimate, since no font is drawn here: every character takes this share of the font's size.
const CHARACTER_WIDTH = 0.56;
const LINE_HEIGHT = 1.2;

// The length of each line once `paragraph` has been broken between words.
function wrap(paragraph, perLine) {
  const lines = [];
  for (const { length } of paragraph.split(' ')) {
    const joined = lines.at(-1) + 1 + length;
    if (joined <= perLine) lines[lines.length - 1] = joined;
    else
      for (let left = length || 1; left > 0; left -= perLine) lines.push(Math.min(left, perLine));
  }
  return lines;
}

export function textSize(text, { style, scale, numberOfLines, maxWidth }) {
  const { fontSize = 14, lineHeight = fontSize * LINE_HEIGHT } = style;
  const characterWidth = Math.ceil(fontSize * scale * CHARACTER_WIDTH * 4) / 4;
  const perLine = Math.max(1, Math.floor(maxWidth / characterWidth));
  const lines = text.split('\n').flatMap((paragraph) => wrap(paragraph, perLine));
  return {
    width: Math.max(...lines) * characterWidth,
    height: Math.min(lines.length, numberOfLines || Infinity) * lineHeight * scale,
  };
}
