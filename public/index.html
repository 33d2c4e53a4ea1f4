<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="theme-color" content="#F8F4ED" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
				background: #f8f4ed;
			}
			#root {
				display: flex;
			}
			#root select {
				font-size: 1rem;
			}
			:focus-visible {
				outline: 2px solid #1a1410;
				outline-offset: -1px;
			}
			/* Clipped and not hidden, or the browser scrolls to the focused field of a rising sheet. */
			#sheet [style*='overflow: hidden'] {
				overflow: clip !important;
			}
		</style>
		<script>
			// The first use of each takes some 30 ms. Here, that overlaps loading the app's code.
			Intl.DateTimeFormat().format();
			localStorage.getItem('');
		</script>
	</head>
	<body>
		<noscript>Savings Tracker needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
