const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship untransformed. Without the transform, the sheet's worklets have no closures.
const UNBUILT = ['@gorhom', '@noble', '@scure', '@simplewebauthn', 'pure-rand'].join('|');

const project = (os) => ({
	displayName: os,
	preset: `jest-expo/${os}`,
	resolver: 'react-native-reanimated/jest/resolver',
	transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
		pattern.replace('(.pnpm|', `(.pnpm|${UNBUILT}|`)
	),
	testMatch: ['<rootDir>/src/**/*.test.tsx'],
	setupFiles: ['react-native-gesture-handler/jestSetup'],
	setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.js'],
	moduleNameMapper: {
		'^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
		'\\.css$': '<rootDir>/testing/no-styles.js',
		'^@/(.*)$': '<rootDir>/src/$1',
	},
});

// The first test of a file also waits for Babel, which is slow with a cold cache.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
