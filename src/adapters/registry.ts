import type { Adapters } from '@/adapters/types';

let registeredAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  registeredAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!registeredAdapters) throw new Error('getAdapters() was called before setAdapters()');
  return registeredAdapters;
}
