import type { GatewaySecret } from '@icm/domain/gateway-secrets/gateway-secret';

declare module '../../db/tables' {
  interface SiteTables {
    gateway_secrets: GatewaySecret;
  }
  interface GlobalTables {
    gateway_secret_hashes: { hash: string; site_id: string; secret_id: string };
  }
}
