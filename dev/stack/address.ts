import { REGION } from '@kitna/core';

export const LOOPBACK = '127.0.0.1';

/** The last five are the Firebase CLI's own helpers, which would collide if left to their defaults. */
const SERVICES = [
  'auth',
  'firestore',
  'functions',
  'partners',
  'web',
  'hub',
  'logging',
  'tasks',
  'eventarc',
  'websocket',
] as const;
export type Service = (typeof SERVICES)[number];

/** Where one stack is found. */
export interface StackAddress {
  project: string;
  host: string;
  ports: Record<Service, number>;
}

export const portsFrom = (base: number): StackAddress['ports'] =>
  Object.fromEntries(SERVICES.map((name, index) => [name, base + index])) as StackAddress['ports'];

export const DEV_STACK: StackAddress = {
  project: 'demo-kitna',
  host: LOOPBACK,
  ports: {
    ...portsFrom(4400),
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    partners: 8090,
    web: 8081,
  },
};

export const hostOf = ({ host, ports }: StackAddress, service: Service): string =>
  `${host}:${ports[service]}`;

export const urlOf = (address: StackAddress, service: Service): string =>
  `http://${hostOf(address, service)}`;

export const functionsUrl = (address: StackAddress): string =>
  `${urlOf(address, 'functions')}/${address.project}/${REGION}`;

export const functionUrl = (address: StackAddress, name: string): string =>
  `${functionsUrl(address)}/${name}`;
