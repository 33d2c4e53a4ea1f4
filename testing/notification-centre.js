/** Stands in for expo-notifications: it records requests, and delivers them on demand. */
const centre = {
	reset({ answer = 'granted', state = 'undetermined', exact = true, startedBy = null } = {}) {
		Object.assign(centre, {
			answer,
			state,
			exact,
			prompts: 0,
			broken: false,
			requests: [],
			channels: centre.channels ?? {},
		});
		Object.assign(centre, {
			pending: new Map(),
			shown: new Map(),
			last: startedBy && response(startedBy),
		});
	},
	fire(id) {
		centre.shown.set(id, centre.pending.get(id));
		centre.pending.delete(id);
	},
	tap(id) {
		centre.listener(response(id));
	},
};

const response = (identifier) => ({ notification: { request: { identifier } } });

module.exports = {
	centre,
	module: {
		AndroidImportance: { LOW: 4, HIGH: 6 },
		SchedulableTriggerInputTypes: { DATE: 'date' },
		setNotificationHandler: (handler) => (centre.handler = handler),
		setNotificationChannelAsync: async (id, channel) => (centre.channels[id] = channel),
		getPermissionsAsync: async () => ({
			granted: centre.state === 'granted',
			canAskAgain: centre.state !== 'denied',
		}),
		requestPermissionsAsync: async () =>
			Object.assign(centre, { state: centre.answer, prompts: centre.prompts + 1 }),
		getExactAlarmPermissionsAsync: async () => ({ granted: centre.exact }),
		requestExactAlarmPermissionsAsync: async () => (centre.exact = true),
		getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
		getPresentedNotificationsAsync: async () =>
			[...centre.shown.values()].map((request) => ({ request })),
		async scheduleNotificationAsync(request) {
			if (centre.broken) throw new Error('Failed to schedule the notification.');
			centre.requests.push(request);
			centre.pending.set(request.identifier, request);
			if (!request.trigger?.date) centre.fire(request.identifier);
		},
		cancelScheduledNotificationAsync: async (id) => void centre.pending.delete(id),
		dismissNotificationAsync: async (id) => void centre.shown.delete(id),
		getLastNotificationResponse: () => centre.last,
		clearLastNotificationResponse: () => (centre.last = null),
		addNotificationResponseReceivedListener(listener) {
			centre.listener = listener;
			return { remove() {} };
		},
	},
};
