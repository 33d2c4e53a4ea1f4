import type { ReactNode } from 'react';

import { collect, useField } from '@/hooks/use-field';
import { recoverAccount } from '@/store/sign-in';
import { checkRecoveryWords } from '@/sync/recovery';

import { TextField } from '../form/text-field';
import { FormSheet, useSaving } from '../sheet/form-sheet';
import { Button } from '../ui/button';
import { Hint } from '../ui/words';
import { confirmMerge } from './confirm-merge';

export function RecoverSheet(): ReactNode {
	const saving = useSaving();
	const secret = useField('', checkRecoveryWords);
	const recover = (): void =>
		saving.run(() => {
			const values = collect({ secret });
			return values && recoverAccount(values.secret, confirmMerge);
		});
	return (
		<FormSheet
			title="Recovery"
			saving={saving}
			edited={secret.edited}
			operators={false}
			footer={<Button title="Recover" look="primary" onPress={recover} />}
		>
			<TextField
				name="Recovery words"
				field={secret}
				multiline
				numberOfLines={4}
				autoFocus
				autoCapitalize="none"
				autoCorrect={false}
				spellCheck={false}
				returnKeyType="done"
				onReturn={recover}
			/>
			<Hint>The twelve words that you wrote down, in order.</Hint>
		</FormSheet>
	);
}
