const codeOf = (sign) => sign.charCodeAt(0);
const [QUOTE, BACKSLASH, COMMA, LIST, LIST_END, OBJECT, OBJECT_END] = [...'"\\,[]{}'].map(codeOf);

/**
 * How many `values` some JSON holds, about, and the `depth` of its nesting, read from its bytes.
 * These decide what parsing costs: 8 MB of brackets take seconds, and hundreds of megabytes.
 */
export function shapeOf(bytes) {
  let [values, depth, level] = [0, 0, 0];
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at++; at < bytes.length && bytes[at] !== QUOTE; at++) if (bytes[at] === BACKSLASH) at++;
    } else if (byte === LIST || byte === OBJECT) {
      values++;
      if (++level > depth) depth = level;
    } else if (byte === LIST_END || byte === OBJECT_END) level--;
    else if (byte === COMMA) values++;
  }
  return { values, depth };
}
