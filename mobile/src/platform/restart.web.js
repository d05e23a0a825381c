export const restart = () => window.location.reload();

/** The address names a screen, which a plain restart would open again. */
export const restartAtHome = () => window.location.replace('/');
