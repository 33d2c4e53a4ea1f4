import { keepOnlyPhotos } from './photos';
import { eraseSharedFiles } from './share';
import { writeVault } from './vault';

/**
 * Removes all that the app keeps outside the ledger. Safe to repeat. Reminders need no step here:
 * with nothing waiting, reconciling removes them.
 */
export async function eraseBelongings(): Promise<void> {
	await writeVault(null);
	await keepOnlyPhotos([]);
	eraseSharedFiles();
}
