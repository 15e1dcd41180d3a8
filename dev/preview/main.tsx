import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '@app/App';

import { DevPanel } from './DevPanel';
import { emulateDeviceInput } from './emulateDeviceInput';
import { createPreviewServices } from './stand-ins/createPreviewServices';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root"');
}

emulateDeviceInput();
createRoot(rootElement).render(
  <>
    <main className="device">
      <App services={createPreviewServices()} />
    </main>
    <DevPanel />
  </>,
);
