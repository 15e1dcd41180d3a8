import type { ReactNode } from 'react';

import { formatPairingCode } from '@shelftally/data/pairing/pairingCode';
import { formatPairingAddress } from '@shelftally/data/pairing/pairingForm';

import { useOverview } from '../../api/queries';
import { Barcode } from '../../components/Barcode';
import { Printout } from '../../components/Printout';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';

export function PairingGroup(): ReactNode {
  const { t } = useLocalizer();
  const { hosts } = useOverview().uploadAddress;
  return (
    <RowGroup
      title={t('combinerDevices.pairing.title')}
      footer={t('combinerDevices.pairing.footer')}
    >
      {hosts.length > 0 ? (
        <>
          <PairingRows />
          <a className="row action" href="#phones?print">
            {t('combinerDevices.pairing.print')}
          </a>
        </>
      ) : (
        <div className="row warning">
          {t('combinerDevices.receive.noNetwork')}
        </div>
      )}
    </RowGroup>
  );
}

export function PairingPrintout(): ReactNode {
  const { t } = useLocalizer();
  const { countName } = useOverview();
  const title = t('combinerDevices.pairing.printTitle', { countName });
  return (
    <Printout
      title={title}
      help={t('combinerDevices.pairing.printHelp')}
      backHref="#phones"
    >
      <h1>{title}</h1>
      <p>{t('combinerDevices.pairing.printInstructions')}</p>
      <PairingRows />
    </Printout>
  );
}

/** A computer on several networks has a code for each. */
function PairingRows(): ReactNode {
  const { t } = useLocalizer();
  const {
    uploadAddress: { hosts, port },
    pin,
  } = useOverview();
  return hosts.map(host => {
    const pairingCode = formatPairingCode({ host, port, pin });
    return (
      <div key={host} className="pairing">
        {pairingCode && (
          <Barcode
            text={pairingCode}
            label={t('combinerDevices.pairing.codeLabel', { host })}
          />
        )}
        <div>
          <ValueRow label={t('combinerDevices.pairing.address')}>
            <span className="address">
              {formatPairingAddress({ host, port })}
            </span>
          </ValueRow>
          <ValueRow label={t('combinerDevices.pairing.pin')}>
            <span className="address">{pin}</span>
          </ValueRow>
        </div>
      </div>
    );
  });
}
