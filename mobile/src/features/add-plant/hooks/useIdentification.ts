import { useCallback, useEffect, useRef, useState } from 'react';

import { type IdentifyOutcome, identifyPhoto } from '../../../api/identify.service';
import { useServices } from '../../../shared/hooks';

type IdentificationState = IdentifyOutcome | { status: 'pending' };

/** Sends the photo on mount and whenever it changes. Unmounting aborts the request. */
export function useIdentification(photoFileName: string) {
  const services = useServices();
  const [state, setState] = useState<IdentificationState>({ status: 'pending' });
  const controllerRef = useRef<AbortController>(null);

  const cancelRequest = useCallback(() => controllerRef.current?.abort(), []);
  const sendRequest = useCallback(async () => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'pending' });
    const outcome = await identifyPhoto(services, photoFileName, controller.signal);
    if (controllerRef.current === controller) setState(outcome);
  }, [photoFileName, services]);

  useEffect(() => {
    void sendRequest();
    return cancelRequest;
  }, [cancelRequest, sendRequest]);

  return { state, sendRequest, cancelRequest };
}
