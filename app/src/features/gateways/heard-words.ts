import { gatewaySecrets } from '@icm/domain/gateway-secrets/gateway-secret';
import { brokers } from '@icm/domain/gateways/broker';
import type { HeardDevice } from '@icm/domain/gateways/heard';
import { formatAge } from '@icm/domain/time/durations';
import { useNow } from '../../session/hooks';
import { useLookup } from '../../store/hooks';
import { radioInWords } from '../sensors/troubles';

export const deviceAddress = (deviceId: string) =>
  `/new-devices?device=${encodeURIComponent(deviceId)}`;

export function useHeardInWords() {
  const [secretOf, brokerOf, now] = [useLookup(gatewaySecrets), useLookup(brokers), useNow()];
  return ({ source_id, heard_at, ...radio }: Omit<HeardDevice, 'payload'>) => ({
    source: (secretOf(source_id) ?? brokerOf(source_id))?.name,
    heard: formatAge(heard_at, now),
    ...radioInWords(radio),
  });
}
