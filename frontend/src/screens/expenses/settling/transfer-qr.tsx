import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Column, Text } from '../../../components';
import { QrCode } from '../../../components/qr-code';
import { transferCodeOf, type Transfer } from './transfer-code';

/** Shows nothing unless the transfer is in euros, to an IBAN. */
export function TransferQr(transfer: Transfer): ReactNode {
  const code = transferCodeOf(transfer);
  if (!code) return null;
  return (
    <Column gap={6}>
      <QrCode
        text={code}
        errorLevel="M"
        label={t('QR code for a bank transfer to {name}', {
          name: transfer.name,
        })}
      />
      <Text tone="muted" centered>
        {t('Scan with a banking app')}
      </Text>
    </Column>
  );
}
