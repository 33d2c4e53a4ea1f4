import { MemoryStore } from '../scripts/memory-store';
import { createApp } from '../server/app';
import { Database } from '../server/database';
import { readSettings } from '../server/settings';
import { makeGrant } from '../src/sync/account-key';
import { toBytes } from '../src/sync/cipher';
import { connect } from '../src/sync/client';
import { register, signIn } from '../src/sync/enrolment';
import { Exchange } from '../src/sync/exchange';
import { prepareMerge } from '../src/sync/joining';
import { Sealer } from '../src/sync/sealing';
import { Authenticator } from './authenticator';
import { openLedger } from './ledger';

/** The real server, called in process, on a clock that tests move. */
export class TestServer {
	url = 'http://localhost:8787';
	time = Date.parse('2027-01-06T10:00Z');
	/** Stands between devices and server, to lose, repeat or alter what passes. */
	network = (deliver) => deliver();

	constructor(variables = {}, file = ':memory:') {
		this.open = () => {
			this.db = new Database(file);
			this.app = createApp({
				db: this.db,
				settings: readSettings(variables),
				now: () => this.time,
			});
		};
		this.open();
	}

	restart() {
		this.db.close();
		this.open();
	}

	fetch = async (url, init) =>
		this.network(() => this.app.request(url, init), url.split('/').at(-1), init);
}

/** A device: its own storage, clock and photos, and the app's real sync code. */
export class TestDevice {
	store = new MemoryStore();
	photos = new Map();
	skew = 0;
	appVersion = '1';

	constructor(server, passkeys = new Authenticator()) {
		this.server = server;
		this.enroller = { server, passkeys, deviceName: 'Phone' };
	}

	async restart() {
		this.ledger = await openLedger(this.store, { now: () => this.server.time + this.skew });
		return this;
	}

	get call() {
		return connect(this.server, this.identity.token);
	}

	get sealer() {
		return new Sealer(toBytes(this.identity.accountKey));
	}

	async join(identity) {
		this.identity = identity;
		const merge = await prepareMerge(this.ledger, identity.accountId, this.call, this.sealer);
		await merge.accept();
		return merge.concerns;
	}

	/** Another device with the same passkey, signed in and asking for approval. */
	async newcomer() {
		const device = await new TestDevice(this.server, this.enroller.passkeys).restart();
		const { candidate } = await signIn(device.enroller);
		await candidate.call('requestApproval', {});
		return { device, candidate };
	}

	async approveFirstRequest() {
		const [{ id, publicKey }] = (await this.call('listDevices', {})).requests;
		await this.call('approve', {
			deviceId: id,
			grant: await makeGrant(toBytes(this.identity.accountKey), publicKey),
		});
	}

	/** Another device, approved by this one. `prepare` gives it data before it joins. */
	async sibling(prepare = async (_device) => {}) {
		const { device, candidate } = await this.newcomer();
		await prepare(device);
		await this.approveFirstRequest();
		device.concerns = await device.join(await candidate.readApproval());
		return device;
	}

	sync() {
		const { ledger, call, sealer, appVersion, photos } = this;
		return new Exchange({
			ledger,
			call,
			sealer,
			appVersion,
			accountId: this.identity.accountId,
			readPhoto: async (id) => photos.get(id) ?? null,
			writePhoto: async (id, photo) => void photos.set(id, photo),
			breathe: async () => {},
		}).run();
	}

	save(...save) {
		return this.ledger.commit(() => ({ save }));
	}

	derive(...derive) {
		return this.ledger.commit(() => ({ derive }));
	}

	async entries() {
		return (await this.ledger.loadHistory()).entries();
	}
}

export async function firstDevice(server = new TestServer()) {
	const device = await new TestDevice(server).restart();
	const { identity, words } = await register(device.enroller);
	await device.join(identity);
	return Object.assign(device, { words });
}

export async function syncAll(...devices) {
	for (const device of [...devices, ...devices]) await device.sync();
}

/** The status and message of a call that should be refused. */
export function refusalOf(call) {
	return call.then(
		() => 'accepted',
		({ status, message }) => `${status ?? 'here'} ${message}`
	);
}
