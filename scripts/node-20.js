// Metro's progress line calls this in a terminal, and Node has it only from version 22.
Promise.withResolvers ??= () => {
	const settlers = {};
	const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
	return { promise, ...settlers };
};
