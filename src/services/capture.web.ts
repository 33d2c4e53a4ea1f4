/**
 * This calls view-shot's own web engine, because view-shot would draw at screen size and then
 * stretch the picture, which blurs it.
 */
export async function captureSquare(view: HTMLElement, pixels: number): Promise<string> {
	const { default: draw } = await import('html2canvas-pro');
	const side = view.offsetWidth;
	// The extra half pixel keeps the engine's rounding down from losing one.
	const canvas = await draw(view, {
		scale: (pixels + 0.5) / side,
		width: side,
		height: side,
		logging: false,
	});
	return canvas.toDataURL('image/png').split(',')[1]!;
}
