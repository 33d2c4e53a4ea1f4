import { create } from 'zustand';

import type { Day } from '@/domain/calendar';
import { dayAt, MINUTE, type Moment } from '@/domain/zoned-time';
import { onForeground } from '@/services/foreground';
import { readTimeZone } from '@/services/region';

export interface Present extends Moment {
	today: Day;
}

function readPresent(): Present {
	const [now, timeZone] = [Date.now(), readTimeZone()];
	return { now, timeZone, today: dayAt(now, timeZone) };
}

export const useClock = create<Present>(readPresent);

/** The present, read afresh. Screens catch up with it too, so they agree with the action. */
export function present(): Present {
	useClock.setState(readPresent());
	return useClock.getState();
}

/** Ticks on each minute, which is also when any zone's midnight falls. */
export function runClock(): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const tick = (): void => {
		clearTimeout(timer);
		timer = setTimeout(tick, MINUTE - (present().now % MINUTE));
	};
	tick();
	const stopWatching = onForeground(tick);
	return () => {
		clearTimeout(timer);
		stopWatching();
	};
}
