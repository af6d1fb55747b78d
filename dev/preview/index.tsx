import './preview.css';

import type { RecordEdit } from '@sunsill/core';
import { App } from '@sunsill/mobile/src/app/App';
import { startStore } from '@sunsill/mobile/src/app/startStore';
import { commitEdits } from '@sunsill/mobile/src/store';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { ControlPanel } from './controls/ControlPanel';
import { createPreviewServices } from './createPreviewServices';

async function startPreview() {
  // Detaches inactive tabs, which is the default on phones only.
  enableScreens();
  const services = await createPreviewServices();
  const store = startStore(services);

  // Browser flows and benchmarks arrange their data through this handle.
  const seedRecords = (edits: RecordEdit[]) => store.dispatch(commitEdits(edits));
  Object.assign(window, { preview: { services, store, seedRecords } });

  registerRootComponent(() => (
    <div className="preview">
      <main id="phone">
        <App services={services} store={store} />
      </main>
      <ControlPanel />
    </div>
  ));
}

void startPreview();
