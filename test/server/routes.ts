import {registerAccountRoutes} from './accountRoutes';
import {registerEntitlementRoutes} from './entitlementRoutes';
import type {InMemoryServer} from './InMemoryServer';
import {registerListRoutes} from './listRoutes';
import {registerPlaceRoutes} from './placeRoutes';
import {registerReminderRoutes} from './reminderRoutes';
import {registerReplacedTextRoutes} from './replacedTextRoutes';
import {registerSavedPlaceRoutes} from './savedPlaceRoutes';
import {registerSocialRoutes} from './socialRoutes';
import {registerTagRoutes} from './tagRoutes';

/** The routes of every test. Each snapshot in src/sync/registry.ts needs one. */
export const routeRegistrars: ((server: InMemoryServer) => void)[] = [
  registerAccountRoutes,
  registerEntitlementRoutes,
  registerPlaceRoutes,
  registerSavedPlaceRoutes,
  registerReminderRoutes,
  registerReplacedTextRoutes,
  registerSocialRoutes,
  registerListRoutes,
  registerTagRoutes,
];
