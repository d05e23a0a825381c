let holds = 0;

/** Keeps the app from restarting over what is not stored yet, until the returned function is called. */
export function holdUnsaved() {
  holds += 1;
  return () => void (holds -= 1);
}

export const hasUnsaved = () => holds > 0;
