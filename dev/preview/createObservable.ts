export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** A value that the preview's controls and fakes share. It persists in localStorage. */
export function createObservable<Value>(
  storageKey: string,
  initialValue: Value,
): Observable<Value> {
  const listeners = new Set<() => void>();
  const storedJson = localStorage.getItem(storageKey);
  let currentValue = storedJson === null ? initialValue : (JSON.parse(storedJson) as Value);
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      localStorage.setItem(storageKey, JSON.stringify(value));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
