import { useCallback } from 'react';
import { readVersions, restoreVersion } from '../db/earlierVersions';
import useLogQuery from './useLogQuery';
import useLogWrite from './useLogWrite';

/** A record's earlier `versions`, and a way to `restore` one. */
export default function useEarlierVersions(kind, id) {
  const write = useLogWrite();
  const versions = useLogQuery(
    useCallback((sql) => readVersions(sql, kind, id, Date.now()), [kind, id]),
  );
  return {
    versions: versions ?? [],
    restore: (version) => write((sql, now) => restoreVersion(sql, version, now)),
  };
}
