import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { replaceRecoveryWords, signOut, unsentChanges } from '@/store/account';
import { useBook } from '@/store/book';
import { attempt } from '@/store/notices';
import { useSignedIn } from '@/store/session';
import { useSyncStatus } from '@/store/sync';
import { updateProgress } from '@/store/sync-progress';
import { progressOf, type SyncProgress } from '@/sync/progress';

import { RecoveryWords } from '../account/recovery-words';
import { Problem } from '../form/field-frame';
import { TaskButton } from '../form/task-button';
import { Toggle } from '../form/toggle';
import { ask } from '../ui/ask';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { Hint, Words } from '../ui/words';

function useUnsent(): number | undefined {
	const [unsent, setUnsent] = useState<number>();
	useEffect(() => {
		const count = (): void => void unsentChanges().then(setUnsent, () => setUnsent(undefined));
		count();
		return useBook.subscribe(count);
	}, []);
	return unsent;
}

function SyncState({ progress: { enabled, setAside } }: { progress: SyncProgress }): ReactNode {
	const plus = useBook((book) => book.tier === 'plus');
	const { running, problem } = useSyncStatus();
	const unsent = useUnsent();
	const active = plus && enabled;
	const idle = problem
		? 'Not up to date'
		: running || unsent === undefined
			? 'Syncing…'
			: 'Up to date';
	const state = !plus ? 'Paused: sync is part of Plus' : !enabled ? 'Paused' : unsent ? '' : idle;
	return (
		<>
			<Words testID="sync-state" variant="medium">
				{[state, unsent ? `${unsent} waiting` : ''].filter(Boolean).join(' · ')}
			</Words>
			{active && problem !== undefined && <Hint>{problem}</Hint>}
			{setAside.length > 0 && (
				<Problem
					message={`Synced items that could not be read: ${setAside.length}. They were set aside, and will be tried again after an update.`}
				/>
			)}
		</>
	);
}

function AccountControls({ progress }: { progress: SyncProgress }): ReactNode {
	const [words, setWords] = useState<string[]>();
	const renew = async (): Promise<void> => {
		const question = {
			title: 'Make new recovery words?',
			text: 'The old ones will stop working.',
		};
		if (await ask({ ...question, answers: ['Make new words'] }))
			setWords(await replaceRecoveryWords());
	};
	if (words) return <RecoveryWords words={words} onDone={() => setWords(undefined)} />;
	return (
		<>
			<SyncState progress={progress} />
			<Toggle
				name="Sync"
				hint="Encrypted on this device before it is sent."
				value={progress.enabled}
				onChange={(enabled) => attempt(updateProgress(() => ({ enabled })))}
			/>
			<Button title="Devices" onPress={() => router.navigate('/devices')} />
			<TaskButton title="New recovery words" job={renew} />
			<TaskButton title="Sign out" look="link" job={signOut} />
		</>
	);
}

export function SyncSettings(): ReactNode {
	const progress = useBook(progressOf);
	const signedIn = useSignedIn();
	return (
		<Section title="Account">
			{signedIn && progress ? (
				<AccountControls progress={progress} />
			) : (
				<>
					<Words testID="sync-state" variant="medium">
						Signed out
					</Words>
					<Hint>
						{progress
							? 'Sign in again to sync. What you log meanwhile is kept, and sent then.'
							: 'Sign in to sync between your devices. Logging never needs an account.'}
					</Hint>
					<Button title="Sign in" onPress={() => router.navigate('/sign-in')} />
				</>
			)}
		</Section>
	);
}
