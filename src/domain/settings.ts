import type { Day, WeekStart } from './calendar';
import type { Digest } from './digest';

/** What one device keeps to itself. None of it syncs. */
export interface DeviceSettings {
	welcomeSeen: boolean;
	countdownEnabled: boolean;
	/** Plans whose countdown notification has been posted, so that a dismissed one stays away. */
	countdownsPosted: string[];
	plusActive: boolean;
	/** Whether Plus has been active here. With `plusActive` off, that is a lapse. */
	plusSeen: boolean;
	/** By rule id, the day up to which this device has back-filled. */
	lastAppliedOn: Record<string, Day>;
	/** Milestones that a toast has already mentioned. */
	mentioned: string[];
}

export const NEW_DEVICE: DeviceSettings = {
	welcomeSeen: false,
	countdownEnabled: true,
	countdownsPosted: [],
	plusActive: false,
	plusSeen: false,
	lastAppliedOn: {},
	mentioned: [],
};

export interface Preferences {
	currency: string;
	weekStart: WeekStart;
}

/** The preferences stored so far. The welcome guide stores both. */
export function storedPreferences({ standing }: Digest): Partial<Preferences> {
	return Object.fromEntries(standing.preference.map(({ id, value }) => [id, value]));
}

export type Tier = 'free' | 'plus' | 'lapsed';

/** The one rule for what every screen offers. A lapse leaves the Plus views read-only. */
export function tierOf({ plusActive, plusSeen }: DeviceSettings): Tier {
	return plusActive ? 'plus' : plusSeen ? 'lapsed' : 'free';
}
