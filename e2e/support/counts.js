/**
 * Runs in the page, before the app. It counts what a slow phone pays for, the same on any machine:
 * `window.counts.messages` to SQLite's worker, and `rendered` components, which React tells of through
 * the hook that it has for developer tools. `beforeFirstRow` is how many messages a launch needed.
 */
export function installCounts() {
  const counts = (window.counts = { messages: [], rendered: [], beforeFirstRow: null });

  const sources = new Map();
  const unanswered = new Set();
  const answer = ({ data }) => unanswered.delete(data.id);
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function post(message) {
    const { source = '', nativeStatementId: statement } = message.data;
    if (message.type === 'prepare') sources.set(statement, source);
    const words = (sources.get(statement) ?? source).replace(/\s+/g, ' ').slice(0, 40);
    counts.messages.push(`${message.type} ${words}`);
    unanswered.add(message.id);
    this.addEventListener('message', answer);
    return postMessage.call(this, message);
  };
  counts.isAtRest = () => unanswered.size === 0;

  // React's tags for a function, a class, a forwardRef and a memo of a function.
  const COMPONENTS = [0, 1, 11, 15];
  const PERFORMED_WORK = 1;
  const nameOf = ({ type }) => type.displayName ?? type.name ?? type.render.name;
  const childrenOf = ({ child }) => {
    const children = [];
    for (let next = child; next; next = next.sibling) children.push(next);
    return children;
  };

  function noteRendered(fiber) {
    const before = fiber.alternate;
    if (COMPONENTS.includes(fiber.tag) && (!before || fiber.flags & PERFORMED_WORK))
      counts.rendered.push(nameOf(fiber));
    if (fiber.child !== before?.child) childrenOf(fiber).forEach(noteRendered);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, root) {
      noteRendered(root.current);
      if (counts.beforeFirstRow === null && document.querySelector('[data-testid^="entry-"]'))
        counts.beforeFirstRow = [...counts.messages];
    },
  };

  const componentsIn = (fiber) => [
    ...(COMPONENTS.includes(fiber.tag) ? [nameOf(fiber)] : []),
    ...childrenOf(fiber).flatMap(componentsIn),
  ];

  /** The components of the row that holds `element`, from the one that is given the `row`. */
  counts.ofRow = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (!fiber.memoizedProps?.row) fiber = fiber.return;
    return componentsIn(fiber);
  };
}
