import { Refusal } from '../checked';

export type AmountFault =
	| 'empty'
	| 'too long'
	| 'not a number'
	| 'too many decimals'
	| 'ambiguous'
	| 'below zero'
	| 'unfinished sum'
	| 'division by zero'
	| 'too large';

export class AmountRefusal extends Refusal {
	constructor(
		readonly fault: AmountFault,
		message: string
	) {
		super(message);
	}
}

export function notANumber(text: string): AmountRefusal {
	return new AmountRefusal('not a number', `“${text.trim()}” is not a number.`);
}
