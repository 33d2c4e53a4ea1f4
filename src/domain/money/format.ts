import { type Decimals, type Mills, toMills } from './amounts';
import type { Notation } from './notation';

/** Units and fraction in ASCII digits: at least `decimals`, and more only where not zero. */
function split(amount: Mills, decimals: Decimals): [units: string, fraction: string] {
	const digits = amount.toFixed().padStart(4, '0');
	const thousandths = digits.slice(-3);
	const needed = thousandths === '000' ? 0 : thousandths.endsWith('0') ? 2 : 3;
	return [digits.slice(0, -3), thousandths.slice(0, Math.max(needed, decimals))];
}

function group(units: string, { groupMark, upperGroupSize, groupsThousands }: Notation): string {
	if (units.length < (groupsThousands ? 4 : 5)) return units;
	const upper = upperGroupSize === 2 ? /\B(?=(\d\d)+$)/g : /\B(?=(\d{3})+$)/g;
	return units.slice(0, -3).replace(upper, groupMark) + groupMark + units.slice(-3);
}

/** "1,234.50": the figure without its symbol. */
export function writeFigure(amount: Mills, notation: Notation): string {
	const [units, fraction] = split(amount, notation.decimals);
	const figure = group(units, notation) + (fraction && notation.decimalMark + fraction);
	return notation.zero === 0x30
		? figure
		: figure.replace(/\d/g, (digit) => String.fromCodePoint(notation.zero + Number(digit)));
}

/** "$1,234.50". */
export function writeMoney(amount: Mills, notation: Notation): string {
	return notation.prefix + writeFigure(amount, notation) + notation.suffix;
}

/** "1234.50": ASCII digits and no grouping, for files and fields. */
export function writePlain(amount: Mills, decimals: Decimals, decimalMark = '.'): string {
	const [units, fraction] = split(amount, decimals);
	return units + (fraction && decimalMark + fraction);
}

/** A stored amount as the text of a field, which reads back as the same amount. */
export function writeForField(minor: number, decimals: Decimals, notation: Notation): string {
	return writePlain(toMills(minor, decimals), 0, notation.decimalMark);
}
