import { useEffect, useState } from 'react';

import { Toggle } from '../controls/Toggle';
import { SERVER_URL } from '../serverUrl';
import { isSampleIdentifierOn } from './sampleIdentifier';

const POLL_INTERVAL_MS = 10_000;

/** Offers the fake identifier only while `GET /health` reports that the server cannot identify. */
export function SampleIdentifierControl() {
  const [canIdentify, setCanIdentify] = useState(true);

  useEffect(() => {
    async function checkHealth() {
      const isHealthy = await fetch(`${SERVER_URL}/health`).then(
        response => response.ok,
        () => false,
      );
      setCanIdentify(isHealthy);
      if (!isHealthy) return;
      isSampleIdentifierOn.setValue(false);
      clearInterval(timer);
    }

    const timer = setInterval(checkHealth, POLL_INTERVAL_MS);
    void checkHealth();
    return () => clearInterval(timer);
  }, []);

  if (canIdentify) return null;
  return (
    <section aria-label="Identification">
      <h2>Identification</h2>
      <p>
        The server cannot identify plants. Samples show the results screen and ignore the photo.
      </p>
      <Toggle label="Show sample results" observable={isSampleIdentifierOn} />
    </section>
  );
}
