// A backup has over 15 characters for each of its values, and 200 categories at the most.
const LEAST_VALUE_LENGTH = 12;
const SPARE_VALUES = 10_000;

const mostValuesIn = (length) => SPARE_VALUES + length / LEAST_VALUE_LENGTH;

const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = [...'"\\,{['].map((mark) => mark.charCodeAt(0));

// Counts those in her own text too, which is far quicker than telling them apart.
function hasFewMarks(json) {
  let left = mostValuesIn(json.length);
  for (const mark of ',{[') {
    for (let at = json.indexOf(mark); at >= 0; at = json.indexOf(mark, at + 1)) {
      left -= 1;
      if (left < 0) return false;
    }
  }
  return true;
}

// JSON of little but brackets and commas takes many times its size in memory once it is parsed.
export function isTooDense(json) {
  if (hasFewMarks(json)) return false;
  let values = 0;
  for (let at = 0; at < json.length; at += 1) {
    let code = json.charCodeAt(at);
    if (code === QUOTE) {
      do {
        at += code === BACKSLASH ? 2 : 1;
        code = json.charCodeAt(at);
      } while (code !== QUOTE && at < json.length);
    } else if (code === COMMA || code === BRACE || code === BRACKET) {
      values += 1;
      if (values > mostValuesIn(at)) return true;
    }
  }
  return false;
}
