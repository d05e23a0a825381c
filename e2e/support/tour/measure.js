/**
 * Runs in the page. Gives the `words` that are in view or spoken, and the layout's `faults`.
 * `typed` is what parents typed: it may be of any length, so it may be cut short or broken.
 */
export function measure(typed) {
  const TARGET = 48;
  const LEAST_SCROLL_HEIGHT = 150;
  const SLACK = 1;
  const CONTROLS =
    'input, textarea, button, [role=radio], [role=checkbox], [role=tab], [role=slider]';

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const faults = [];
  const isTyped = (text) => typed.some((each) => text.includes(each));
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const around = (element) => (element ? [element, ...around(element.parentElement)] : []);

  function rectsOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  /** Whether a word lies outside a box around it, where no scrolling brings it into view. */
  function spills(element, rect, [from, to, overflow]) {
    let floats = false;
    for (const box of around(element)) {
      const style = getComputedStyle(box);
      if (scrolls(style[overflow])) return false;
      const edges = box.getBoundingClientRect();
      const holds = style.display !== 'contents' && (!floats || style[overflow] !== 'visible');
      if (holds && (rect[from] < edges[from] - SLACK || rect[to] > edges[to] + SLACK)) return true;
      floats ||= style.position === 'absolute' || style.position === 'fixed';
    }
    return false;
  }
  const AXES = [
    ['left', 'right', 'overflowX'],
    ['top', 'bottom', 'overflowY'],
  ];

  const texts = elements
    .filter((element) => !element.matches('textarea, script'))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());

  for (const node of texts) {
    const element = node.parentElement;
    const { textOverflow } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' && isTyped(node.data)) continue;
    // A tap opens the whole of it.
    if (element.closest('[data-testid=handover]')) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const rects = rectsOf(node, index, index + word.length);
      if (rects.some((rect) => AXES.some((axis) => spills(element, rect, axis))))
        faults.push(`clipped or overflowing: ${node.data}`);
      if (rects.some(({ top }) => top > rects[0].bottom - SLACK) && !isTyped(node.data))
        faults.push(`broken inside "${word}": ${node.data}`);
    }
  }

  // A chart places its labels by hand, so they can collide.
  const labels = texts.filter((node) => node.parentElement.closest('svg'));
  for (const [index, node] of labels.entries()) {
    const [{ left, right, top, bottom }] = rectsOf(node);
    const middle = (top + bottom) / 2;
    for (const other of labels.slice(index + 1)) {
      const [rect] = rectsOf(other);
      if (rect.left < right && left < rect.right && rect.top < middle && middle < rect.bottom)
        faults.push(`overlapping: ${node.data} and ${other.data}`);
    }
  }

  const pen = new OffscreenCanvas(1, 1).getContext('2d');
  for (const element of elements) {
    const style = getComputedStyle(element);
    const { width, height } = element.getBoundingClientRect();
    if (element.matches(CONTROLS) && Math.round(Math.min(width, height)) < TARGET)
      faults.push(`a target of ${width} by ${height}: ${element.ariaLabel}`);
    if (scrolls(style.overflowY) && !element.matches(CONTROLS) && height < LEAST_SCROLL_HEIGHT)
      faults.push(`only ${height} px are left to scroll in`);
    if (element.placeholder) {
      pen.font = `${style.fontSize} ${style.fontFamily}`;
      const room = element.clientWidth - 2 * parseFloat(style.paddingLeft);
      if (pen.measureText(element.placeholder).width > room)
        faults.push(`clipped placeholder: ${element.placeholder}`);
    }
  }

  const spoken = elements.flatMap((element) => [element.ariaLabel, element.placeholder]);
  return {
    faults: [...new Set(faults)],
    words: [document.title, ...texts.map((node) => node.data), ...spoken].filter(Boolean),
    language: document.documentElement.lang,
  };
}
