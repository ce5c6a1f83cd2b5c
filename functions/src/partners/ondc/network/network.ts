import type { Registry } from './registry';
import type { OndcConfig } from '../settings';

export interface Network {
  config: OndcConfig;
  registry: Registry;
}
