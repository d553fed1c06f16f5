import type { StoreApi } from 'zustand';

/**
 * Puts what `read` finds into the store. If the student changed something
 * meanwhile, the reading is out of date and would undo it, so it is taken again.
 */
export async function readSettled<State>(
  store: StoreApi<State>,
  read: () => Promise<Partial<State>>,
): Promise<void> {
  const before = store.getState();
  const found = await read();
  if (store.getState() === before) store.setState(found);
  else await readSettled(store, read);
}
