import { hash } from 'node:crypto';
import en from './en.js';
import ko from './ko.js';

const WORDS = { en, ko };

export const PAGES = ['privacy', 'delete-account'];

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.55 system-ui, sans-serif; word-break: keep-all }
  body { max-width: 40rem; margin: auto; padding: 1rem 1.25rem 3rem; overflow-wrap: anywhere;
    background: #f8fafc; color: #0f172a }
  nav { display: flex; justify-content: space-between; align-items: center }
  h1 { line-height: 1.2 }
  h2 { margin: 2rem 0 0; font-size: 1.15rem }
  ul { padding-left: 1.25rem }
  li { margin: .5rem 0 }
  a { display: inline-block; padding: .55rem 0; color: #7c3aed }
  @media (prefers-color-scheme: dark) { body { background: #0f172a; color: #fff } a { color: #a78bfa } }`;

/** Lets in the pages' own style, and nothing else. */
export const PAGE_POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; frame-ancestors 'none'`;

const escape = (text) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
const tag = (name, text) => `<${name}>${escape(text)}</${name}>`;
const link = (address, text, language) =>
  `<a href="${escape(address)}"${language ? ` lang="${language}"` : ''}>${escape(text)}</a>`;

const section = ([heading, points]) =>
  `${tag('h2', heading)}<ul>${points.map((point) => tag('li', point)).join('')}</ul>`;

function operatorSection(words, { operator, operatorEmail: email }) {
  const contact = email ? `<p>${escape(words.contact)} ${link(`mailto:${email}`, email)}</p>` : '';
  return (
    tag('h2', words.heading) + tag('p', operator ? words.named(operator) : words.unnamed) + contact
  );
}

/** One of `PAGES` as HTML. With `hasWebApp`, this server can sign a parent in from a browser. */
export function renderPage(name, language, { hasWebApp, ...config }) {
  const words = WORDS[language];
  const { title, intro, sections, inBrowser } = words[name];
  const otherLanguage = language === 'en' ? 'ko' : 'en';
  const otherPage = PAGES.find((page) => page !== name);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${tag('title', `${title} – ${words.appName}`)}
<style>${STYLE}</style>
<nav>${tag('b', words.appName)}${link(`?lang=${otherLanguage}`, WORDS[otherLanguage].languageName, otherLanguage)}</nav>
<main>
${tag('h1', title)}
${tag('p', intro)}
${inBrowser && hasWebApp ? link('/', inBrowser) : ''}
${Object.entries(sections).map(section).join('\n')}
${operatorSection(words.operator, config)}
${link(`/${otherPage}?lang=${language}`, words[otherPage].title)}
</main>
</html>`;
}
