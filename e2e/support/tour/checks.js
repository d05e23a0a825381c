import axe from 'axe-core';
import { FORMATS } from '../../../mobile/src/domain/import/formats/index.js';
import en from '../../../mobile/src/i18n/en.js';
import ko from '../../../mobile/src/i18n/ko.js';
import { measure } from './measure.js';

const RAW = new RegExp(`\\b(${Object.keys(en).join('|')})\\.\\w|\\{\\{|\\w_\\w|undefined|null|NaN`);
// What Korean writes in Latin letters too.
const SHARED =
  /°[CF]|\b(ml|fl\soz|g|kg|lb|oz|cm|in|CSV|UTF|QR|WHO|P\d+|English|https|localhost|I, L, O)\b/g;
const APP_NAMES = new RegExp(FORMATS.map(({ name }) => name).join('|'), 'g');
const EMAIL = /[\w.-]+@[\w.]+/g;
// The cause of a crash is the system's own message, to pass on to whoever helps.
const CAUSE = new RegExp(`^${ko.stopped.cause.replace('{{cause}}', '.*')}`);
const INVITE_CODE = /\b([A-Z\d] ?){6}\b/g;

const isForeign = {
  ko: (text) =>
    /[a-z]/i.test(
      text.replace(CAUSE, '').replace(INVITE_CODE, '').replace(SHARED, '').replace(APP_NAMES, ''),
    ),
  en: (text) => /[가-힣]/.test(text.replace(en.languages.ko, '')),
};

function wordingFaults(words, language, typed) {
  return [...new Set(words)].flatMap((text) => {
    const own = typed.reduce((rest, each) => rest.replaceAll(each, ''), text.replace(EMAIL, ''));
    if (RAW.test(own)) return `a raw key or value: ${text}`;
    return isForeign[language](own) ? `in the other language: ${text}` : [];
  });
}

/** Runs in the page. */
async function runAxe() {
  const scope = document.querySelector('[role=dialog]') ?? document;
  const options = { resultTypes: ['violations'], selectors: false, elementRef: true };
  const { violations } = await window.axe.run(scope, options);
  // Of a row that is half scrolled away, axe reads some words, and then misses them in its label.
  const isCut = (element, box = element.parentElement) =>
    box !== null &&
    (element.getBoundingClientRect().bottom > box.getBoundingClientRect().bottom + 1 ||
      isCut(element, box.parentElement));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => id !== 'label-content-name-mismatch' || !isCut(element))
        .map(({ html }) => `axe ${id}: ${html.replace(/ class=".*?"/g, '')}`),
    );
}

async function axeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(runAxe);
}

/** What is wrong with the page as it stands, as `faults`, and all the `words` on it. */
export async function inspect(page, { language, typed, withAxe }) {
  const found = await page.evaluate(measure, [...typed, '@']);
  const faults = [
    ...found.faults,
    ...wordingFaults(found.words, language, typed),
    ...(found.language === language ? [] : [`the page's lang is ${found.language}`]),
    ...(withAxe ? await axeFaults(page) : []),
  ];
  return { faults, words: found.words };
}
