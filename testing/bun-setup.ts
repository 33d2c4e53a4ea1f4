import { mock } from 'bun:test';

import nodeBacked from './expo-crypto';

await mock.module('expo-crypto', () => nodeBacked);
