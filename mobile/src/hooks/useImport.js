import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../db/edits';
import { importPlan, previewPlan } from '../db/imports';
import { placeChildren } from '../domain/import/children';
import { unpack } from '../domain/import/files';
import { planImport } from '../domain/import/plan';
import { ImportRefusal } from '../domain/import/refusal';
import { readSource } from '../domain/import/source';
import { partOf } from '../domain/import/steps';
import { importWords } from '../i18n/importWords';
import { pickFiles } from '../platform/pickFiles';
import useLog from './useLog';
import usePhone from './usePhone';

// The share of the bar that reading takes. Making the preview takes the rest.
const READING = 0.4;

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/**
 * The steps of an import, each shown by `progress`, which is `{ step, fraction }` or `null`.
 * `pick()` gives a `source` with its children's `pairing`, or a `refusal`. Once `answer(name, choice)`
 * has settled their questions there is a `summary`, and `store(sql, now)` is the job that adds it to the log.
 */
export default function useImport() {
  const { t } = useTranslation();
  const { db } = usePhone();
  const ofLog = useLog()?.children ?? [];
  const [state, setState] = useState({});
  const [progress, setProgress] = useState(null);
  const latest = useRef(null);

  useEffect(() => () => latest.current?.abort(), []);

  /** Runs `job(report)` in place of any other that is reading, and takes its result as the state. */
  async function run(job) {
    latest.current?.abort();
    const { signal } = (latest.current = new AbortController());
    function report(fraction) {
      if (signal.aborted) throw new Error('Another step has taken over.');
      setProgress({ step: 'reading', fraction });
    }
    const next = await job(report).catch((error) => {
      if (error instanceof ImportRefusal || signal.aborted) return { refusal: error };
      console.error(error);
      return { refusal: new ImportRefusal('not_read') };
    });
    if (signal.aborted) return;
    if (next) setState(next);
    setProgress(null);
  }

  const drawing = (report) => async (fraction) => {
    report(fraction);
    await letScreenDraw();
  };

  async function preview({ unpacked, source, answers }, report) {
    const now = Date.now();
    const pairing = placeChildren(source, ofLog, answers, { now, newId });
    const { destinations } = pairing;
    const read = { unpacked, source, answers, pairing };
    setState(read);
    if (!destinations || source.questions.some(({ name }) => !answers[name])) return read;
    const options = { now, pause: drawing(partOf(report, READING, 0.9)), ...importWords(t) };
    const plan = await planImport(source, { ...answers, destinations }, options);
    const summary = await db.read((sql) => previewPlan(sql, plan, now, partOf(report, 0.9, 1)));
    return { ...read, plan, summary };
  }

  /** Every other question depends on the `encoding`, since a child's name is in it. */
  async function readIn(encoding, unpacked, report) {
    const source = await readSource(unpacked, encoding, drawing(partOf(report, 0, READING)));
    return preview({ unpacked, source, answers: { encoding } }, report);
  }

  // A preview that is under way goes on if the parent closes the picker without choosing.
  const pick = () =>
    pickFiles((files) =>
      run(async (report) => {
        report(0);
        setState({});
        return readIn(undefined, await unpack(files), report);
      }),
    ).catch((error) => run(() => Promise.reject(error)));

  const answer = (name, choice) =>
    run((report) => {
      const { unpacked, source } = state;
      const answered = { unpacked, source, answers: { ...state.answers, [name]: choice } };
      if (name !== 'encoding') return preview(answered, report);
      setState(answered);
      return readIn(choice, unpacked, report);
    });

  const answerForChild = (key, value) =>
    answer('children', new Map(state.answers.children).set(key, value));

  // The database's own turns let the screen draw. A timer would stall the write in the background.
  const store = (sql, now) =>
    importPlan(sql, state.plan, now, (fraction) =>
      setProgress({ step: 'adding', fraction }),
    ).finally(() => setProgress(null));

  return { ...state, progress, pick, answer, answerForChild, store };
}
