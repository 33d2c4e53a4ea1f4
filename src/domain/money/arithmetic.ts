import BigNumber from 'bignumber.js';

import { AmountRefusal, notANumber } from './amount-refusal';

/** A number as typed, or an operation on two expressions. */
type Expression = string | { sign: string; left: Expression; right: Expression };

/** An exact fraction, so that 10 ÷ 3 × 3 is 10 and rounding happens once. */
export type Ratio = [top: BigNumber, bottom: BigNumber];

export function belowZero(): AmountRefusal {
	return new AmountRefusal('below zero', 'An amount cannot be below zero.');
}

/** `typed` is only for messages. */
export function parseExpression(tokens: readonly string[], typed: string): Expression {
	let at = tokens[0] === '+' ? 1 : 0;

	function operand(): Expression {
		const token = tokens[at++];
		if (token === undefined) {
			throw new AmountRefusal(
				'unfinished sum',
				'This sum is unfinished. Add the last number.'
			);
		}
		if (token === '-') throw belowZero();
		if ('+*/)'.includes(token)) throw notANumber(typed);
		if (token !== '(') return token;
		const inner = sum();
		if (at === tokens.length) {
			throw new AmountRefusal('unfinished sum', 'This sum is unfinished. Close the bracket.');
		}
		if (tokens[at++] !== ')') throw notANumber(typed);
		return inner;
	}

	function chain(signs: string[], next: () => Expression): Expression {
		let left = next();
		while (signs.includes(tokens[at] ?? ''))
			left = { sign: tokens[at++]!, left, right: next() };
		return left;
	}

	function sum(): Expression {
		return chain(['+', '-'], () => chain(['*', '/'], operand));
	}

	const whole = sum();
	if (at < tokens.length) throw notANumber(typed);
	return whole;
}

/** `read` is told whether a number is part of a factor or divisor, which may have more decimals. */
export function workOut(
	expression: Expression,
	read: (numeral: string, scales: boolean) => BigNumber,
	scales = false
): Ratio {
	if (typeof expression === 'string') return [read(expression, scales), new BigNumber(1)];
	const { sign, left, right } = expression;
	const [a, b] = workOut(left, read, scales || sign === '*');
	const [c, d] = workOut(right, read, scales || sign === '*' || sign === '/');
	if (sign === '+') return [a.times(d).plus(c.times(b)), b.times(d)];
	if (sign === '-') return [a.times(d).minus(c.times(b)), b.times(d)];
	if (sign === '*') return [a.times(c), b.times(d)];
	if (c.isZero()) throw new AmountRefusal('division by zero', 'This sum divides by zero.');
	return [a.times(d), b.times(c)];
}
