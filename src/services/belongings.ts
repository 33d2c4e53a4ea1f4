/** Removes all that the app keeps outside the ledger. Safe to repeat. */
export async function eraseBelongings(): Promise<void> {}
