import type { ComponentRef } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A square view as a base64 PNG, `pixels` wide. */
export function captureSquare(view: ComponentRef<typeof View>, pixels: number): Promise<string> {
	// iOS takes the size in points and multiplies it by the screen's scale; Android takes pixels.
	const side = Platform.OS === 'ios' ? pixels / PixelRatio.get() : pixels;
	return captureRef(view, { format: 'png', result: 'base64', width: side, height: side });
}
