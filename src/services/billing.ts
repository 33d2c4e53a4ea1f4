/** Buying Plus. Any call may be slow, and rejects if it fails. */
export interface Billing {
	getStatus(): Promise<boolean>;
	purchase(): Promise<'purchased' | 'refused'>;
	/** Whether an earlier purchase was found. */
	restore(): Promise<boolean>;
}
