/** The names of a log's children, for "…’s log": "Jiwoo", or "Jiwoo, Seo-u and Hana". */
export function namesOf(children, t) {
  const names = children.map(({ name }) => name);
  const last = names.pop();
  return names.length === 0 ? last : t('merge.children.names', { others: names.join(', '), last });
}
