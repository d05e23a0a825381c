// expo-task-manager and expo-background-task, with the system's part played by the test.
const defined = new Map();

/** The options of each task that the system has been asked to run, by name. */
export const registered = new Map();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name, task) => void defined.set(name, task);

export const registerTaskAsync = async (name, options) => void registered.set(name, options);

/** The test's own: the system's turn has come. Gives each task's result. */
export const runTasks = () =>
  Promise.all([...registered.keys()].map((name) => defined.get(name)()));
