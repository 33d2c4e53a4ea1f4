import { type Waiting, waitingList } from '@/domain/waiting';
import { useBook } from '@/store/book';

/** The pending plans and parked items, soonest first. */
export function useWaiting(): Waiting[] {
	const plan = useBook((book) => book.digest.standing.plan);
	const parked = useBook((book) => book.digest.standing.parked);
	return waitingList({ plan, parked });
}
