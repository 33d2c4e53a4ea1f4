import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const TYPES = {
	csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', encoding: 'utf8' },
	png: { mimeType: 'image/png', UTI: 'public.png', encoding: 'base64' },
} as const;

export type FileType = keyof typeof TYPES;

/** A fixed name for each type, so that shared files never pile up and are easy to erase. */
function fileFor(type: FileType): File {
	return new File(Paths.cache, `savings.${type}`);
}

/** Offers a CSV's text or a PNG's base64 in the share sheet. Closing the sheet is no failure. */
export async function shareFile(type: FileType, content: string): Promise<void> {
	const { encoding, ...kind } = TYPES[type];
	const file = fileFor(type);
	file.create({ overwrite: true });
	await file.write(content, { encoding });
	await shareAsync(file.uri, kind);
}

export function eraseSharedFiles(): void {
	for (const file of [fileFor('csv'), fileFor('png')]) if (file.exists) file.delete();
}
