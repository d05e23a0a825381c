/**
 * Makes a react-hook-form resolver of a domain function `read(form, now)` that returns
 * `{ values, errors }`. Each field's error `message` is then its code.
 */
export default function resolverFor(read) {
  return (form) => {
    const { values, errors } = read(form, Date.now());
    const described = Object.entries(errors).map(([field, code]) => [field, { message: code }]);
    return { values, errors: Object.fromEntries(described) };
  };
}
