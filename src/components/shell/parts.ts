import { deferred } from './deferred';

// Everything that Home's first paint does not need, in the order in which it is preloaded.

export const EntrySheet = deferred(() => import('../entries/entry-sheet'));
export const Toasts = deferred(() => import('./toasts'), { unseen: true });
export const Background = deferred(() => import('./background'), { unseen: true });
export const Drawer = deferred(() => import('./drawer'));
export const QuestionDialog = deferred(() => import('../ui/question'));
export const HistoryScreen = deferred(() => import('../history/history-screen'));
export const SettingsScreen = deferred(() => import('../settings/settings-screen'));
export const WaitingSheet = deferred(() => import('../waiting/waiting-sheet'));
export const AnswerSheet = deferred(() => import('../waiting/answer-sheet'));
export const WaitingScreen = deferred(() => import('../waiting/waiting-screen'));
export const GoalsScreen = deferred(() => import('../goals/goals-screen'));
export const BreakdownsScreen = deferred(() => import('../breakdowns/breakdowns-screen'));
export const CategoriesScreen = deferred(() => import('../categories/categories-screen'));
export const RecurringScreen = deferred(() => import('../recurring/recurring-screen'));
export const RecapScreen = deferred(() => import('../recap/recap-screen'));
export const YearScreen = deferred(() => import('../recap/year-screen'));
export const SignInScreen = deferred(() => import('../account/sign-in-screen'));
export const DevicesScreen = deferred(() => import('../account/devices-screen'));
