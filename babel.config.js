module.exports = {
	presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
	// Jest runs CommonJS, where `import()` does not exist.
	env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
