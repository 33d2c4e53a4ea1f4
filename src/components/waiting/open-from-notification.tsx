import { router } from 'expo-router';

import { findWaiting } from '@/domain/waiting';
import { notifier } from '@/services/notifier';
import { useBook } from '@/store/book';
import { notify } from '@/store/notices';
import { ALREADY_SETTLED } from '@/store/waiting';

import { afterSheet, openSheet } from '../sheet/sheet-state';
import AnswerSheet from './answer-sheet';

function openQuestion(id: string): void {
	const { digest, device } = useBook.getState();
	const item = findWaiting(digest, id);
	if (item) return openSheet(<AnswerSheet item={item} />);
	if (device.welcomeSeen) router.dismissTo('/');
	notify({ title: ALREADY_SETTLED });
}

/** Opens the question behind a tapped notification. A form in progress is finished first. */
export function answerNotifications(): () => void {
	return notifier.onOpen((id) => afterSheet(() => openQuestion(id)));
}
