import type { SqlDatabase } from './sqlDatabase';
import { deleteRows, insertRows, type Table } from './table';
import type { JamPad } from '../types/jam';

const JAM_PADS: Table<JamPad> = {
  name: 'jamPads',
  columns: ['id', 'slot', 'voicingId', 'color'],
};

export function selectPads(connection: SqlDatabase): Promise<JamPad[]> {
  return connection.getAllAsync<JamPad>('SELECT * FROM jamPads ORDER BY slot', []);
}

/**
 * Writes the pads that differ by identity. They are deleted and inserted, because updating two
 * swapped pads in turn would violate the uniqueness of `slot`.
 */
export async function savePads(
  connection: SqlDatabase,
  storedPads: readonly JamPad[],
  pads: readonly JamPad[],
): Promise<void> {
  const staleIds = storedPads.filter((pad) => !pads.includes(pad)).map((pad) => pad.id);
  const changedPads = pads.filter((pad) => !storedPads.includes(pad));
  await deleteRows(connection, JAM_PADS, staleIds);
  await insertRows(connection, JAM_PADS, changedPads);
}
