import type { ReactElement } from 'react';

import iconUrl from '../../App/assets/icon.svg';
import sampleMasterUrl from '../sample-item-master.csv?url';
import { TEST_PURCHASES } from '../testPurchases';
import { emulateScan } from './emulateDeviceInput';
import { DEVICE_NUMBER, updateSimulation, useSimulation } from './simulation';

const SAMPLE_BARCODES = [
  { label: 'Oats', text: '012345678905' },
  { label: 'Other oats', text: '012345678912' },
  { label: 'Milk', text: '012345002014' },
  { label: 'Short UPC', text: '04252614' },
  { label: 'Cheese label', text: '212345006498' },
  { label: 'QR payload', text: 'BIN:42;LOT:7' },
  { label: 'Unlisted', text: '999' },
];

/** The preview's stand-in for a scanner, a file and a network. Not part of the app. */
export function DevPanel(): ReactElement {
  const { isOffline, isOutOfRange, isSampleMasterOffered } = useSimulation();
  return (
    <aside className="panel">
      <link rel="icon" href={iconUrl} />
      <h1>
        <img src={iconUrl} alt="" /> Shelftally preview
      </h1>

      <h2>Barcodes</h2>
      <p>
        Click each field at the top of the phone, type a name and press Enter.
        Then click a barcode, or type a code and Enter.
      </p>
      <BarcodeButtons />

      <h2>Sample master</h2>
      <label>
        <input
          type="checkbox"
          checked={isSampleMasterOffered}
          onChange={event =>
            updateSimulation({ isSampleMasterOffered: event.target.checked })
          }
        />
        Pick the sample master when the app asks for a file
      </label>
      <p>
        Tick this, then load it from the phone&apos;s third tab. Or{' '}
        <a href={sampleMasterUrl} download="sample-item-master.csv">
          save the sample
        </a>
        .
      </p>

      <h2>Test purchases</h2>
      <p>Click an e-mail to copy it.</p>
      {TEST_PURCHASES.map(({ email, quantity }) => (
        <p key={email}>
          <button
            title="Copy"
            onClick={() => navigator.clipboard.writeText(email)}
          >
            {email}
          </button>{' '}
          for {quantity}
        </p>
      ))}

      <h2>Phone {DEVICE_NUMBER}</h2>
      <label>
        <input
          type="checkbox"
          checked={isOffline}
          onChange={event =>
            updateSimulation({ isOffline: event.target.checked })
          }
        />
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          checked={isOutOfRange}
          onChange={event =>
            updateSimulation({ isOutOfRange: event.target.checked })
          }
        />
        Out of the combiner&apos;s range
      </label>
      <p>
        <a href={`?phone=${DEVICE_NUMBER + 1}`} target="_blank">
          Open phone {DEVICE_NUMBER + 1}
        </a>{' '}
        in another tab. Phones reach the combiner at <code>localhost</code>.
      </p>
    </aside>
  );
}

function BarcodeButtons(): ReactElement {
  return (
    <div className="buttons">
      {SAMPLE_BARCODES.map(({ label, text }) => (
        <button key={text} title={text} onClick={() => emulateScan(text)}>
          {label}
        </button>
      ))}
    </div>
  );
}
