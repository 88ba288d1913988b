import type {
  EntitlementCollection,
  Product,
  VerifyRequest,
} from '../../src/types/api';
import type {InMemoryServer} from './InMemoryServer';

/** Grants every receipt of the billing stand-in. */
export function registerEntitlementRoutes(server: InMemoryServer): void {
  server.on('GET /entitlements', (): EntitlementCollection => ({items: []}));
  server.on<VerifyRequest>('POST /entitlements/verify', ({body}) => {
    const {product}: {product: Product} = JSON.parse(body.receipt);
    server.user = {
      ...server.user,
      tier: 'pro',
      pro_source: product,
      saved_place_limit: null,
    };
    return server.user;
  });
}
