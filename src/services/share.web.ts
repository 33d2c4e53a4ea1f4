import { base64 } from '@scure/base';

import type { FileType } from './share';

/** Browsers download the file. */
export async function shareFile(type: FileType, content: string): Promise<void> {
	const blob =
		type === 'csv'
			? new Blob([content], { type: 'text/csv' })
			: new Blob([new Uint8Array(base64.decode(content))], { type: 'image/png' });
	const link = Object.assign(document.createElement('a'), {
		href: URL.createObjectURL(blob),
		download: `savings.${type}`,
	});
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** Downloads belong to the user, so the app has none to erase. */
export function eraseSharedFiles(): void {}
