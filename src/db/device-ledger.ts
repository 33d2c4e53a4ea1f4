import AsyncStorage from '@react-native-async-storage/async-storage';

import { Ledger } from './ledger';
import { peers } from './peers';

/** Opens the ledger in this device's storage. */
export function openDeviceLedger(eraseOutside: () => Promise<void>): Promise<Ledger> {
	return Ledger.open({ store: AsyncStorage, now: () => Date.now(), peers, eraseOutside });
}
