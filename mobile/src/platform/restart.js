import { reloadAppAsync } from 'expo';

export const restart = () => reloadAppAsync();
export const restartAtHome = restart;
