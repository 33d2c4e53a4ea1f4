import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { files } from '../../../testing/file-system';
import { anEntry } from '../../../testing/records';
import { fill, launch, log, tap } from '../../../testing/screens';

test('the recap goes to the share sheet as a PNG 1080 pixels wide', async () => {
	await launch({ records: [anEntry()], path: '/recap' });
	captureRef.mockResolvedValueOnce(btoa('picture'));
	await tap('Share recap');
	expect(captureRef.mock.lastCall[1].width * (Platform.OS === 'ios' ? PixelRatio.get() : 1)).toBe(
		1080
	);
	expect(String(files.get('file:///cache/savings.png'))).toBe('picture');
	expect(shareAsync).toHaveBeenCalledWith('file:///cache/savings.png', {
		mimeType: 'image/png',
		UTI: 'public.png',
	});
	// A cancelled share resolves just like this one.
	expect(screen.queryByTestId('form-error')).toBeNull();
});

test('a failed share says so', async () => {
	await launch({ path: '/recap' });
	captureRef.mockRejectedValueOnce(new Error('Failed to snapshot view tag 12'));
	await tap('Share recap');
	expect(screen.getByTestId('form-error')).toHaveTextContent(
		'The picture could not be shared. Try again.'
	);
});

test('a milestone is mentioned once, though the total dips and crosses it again', async () => {
	await launch();
	await log('Shoes', '60');
	expect(screen.getByTestId('toast')).toHaveTextContent(/Milestone reached: \$50\.00/);
	await tap(/Shoes.*planned/);
	await fill({ Planned: '40' });
	await tap('Save');
	await log('Taxi', '20');
	expect(screen.getByTestId('toast')).toHaveTextContent('You kept $20.00TaxiUndo');
});
