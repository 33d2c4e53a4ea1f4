import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user has set their text: 1 is the default. */
export function useTextScale(): number {
	return useWindowDimensions().fontScale;
}
