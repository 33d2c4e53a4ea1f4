import { notifier } from './notifier';
import { keepOnlyPhotos } from './photos';
import { eraseSharedFiles } from './share';
import { writeVault } from './vault';

/** Removes all that the app keeps outside the ledger. Safe to repeat. */
export async function eraseBelongings(): Promise<void> {
	await writeVault(null);
	for (const { id } of await notifier.pending()) await notifier.cancel(id);
	for (const { id } of await notifier.shown()) await notifier.setOngoing(id, null);
	await keepOnlyPhotos([]);
	eraseSharedFiles();
}
