export interface Store<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  /** Calls `listener` after each update. Returns the unsubscribe function. */
  subscribe(listener: (changes: Partial<State>) => void): () => void;
}

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<(changes: Partial<State>) => void>();
  let state = initialState;

  return {
    getState: () => state,
    updateState(changes) {
      state = {...state, ...changes};
      listeners.forEach(listener => listener(changes));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
