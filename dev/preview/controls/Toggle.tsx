import { useSyncExternalStore } from 'react';

import type { Observable } from '../createObservable';

export function Toggle({ label, observable }: { label: string; observable: Observable<boolean> }) {
  const isChecked = useSyncExternalStore(observable.subscribe, observable.getValue);
  return (
    <label className="row">
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => observable.setValue(event.target.checked)}
      />
      {label}
    </label>
  );
}
