import {delay} from 'es-toolkit/promise';
import {createFakeAudio} from './fakeAudio';
import {createFakeDatabase} from './fakeDatabase';

function createFakeKeyValueStore() {
  function assertWritable(key) {
    if (store.failWrites) {
      throw new Error(`Cannot write key "${key}": failWrites is true`);
    }
  }

  const store = {
    items: new Map(),
    failWrites: false,
    async getItem(key) {
      return store.items.get(key) ?? null;
    },
    async setItem(key, value) {
      assertWritable(key);
      store.items.set(key, value);
    },
    async removeItem(key) {
      assertWritable(key);
      store.items.delete(key);
    },
  };
  return store;
}

function createFakeMicrophonePermission() {
  const permission = {
    isGranted: true,
    requestCount: 0,
    openSettingsCount: 0,
    async request() {
      permission.requestCount += 1;
      return permission.isGranted;
    },
    async openSettings() {
      permission.openSettingsCount += 1;
    },
  };
  return permission;
}

export async function createFakeServices() {
  return {
    database: await createFakeDatabase(),
    keyValueStore: createFakeKeyValueStore(),
    audio: createFakeAudio(),
    microphonePermission: createFakeMicrophonePermission(),
  };
}

/** Delays every call of service[methodName] by latencyMs. */
export function addLatency(service, methodName, latencyMs) {
  const originalMethod = service[methodName];
  service[methodName] = async (...args) => {
    await delay(latencyMs);
    return originalMethod(...args);
  };
}
