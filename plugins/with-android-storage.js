const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	withGradleProperties,
} = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android unless this property raises it. */
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

// With no <include>, Android backs up everything but this. A restored copy of SecureStore could
// not be decrypted, because its key stays in the old phone's keystore.
const EXCLUDE =
	'<exclude domain="sharedpref" path="SecureStore.xml"/><exclude domain="sharedpref" path="SecureStore"/>';
const RULES = {
	backup_rules: `<full-backup-content>${EXCLUDE}</full-backup-content>`,
	extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup><device-transfer>${EXCLUDE}</device-transfer></data-extraction-rules>`,
};

/**
 * Gives the local store room to grow, and a place in the phone's own backup.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
	withGradleProperties(config, (mod) => {
		mod.modResults = [...mod.modResults.filter((item) => item.key !== SIZE.key), SIZE];
		return mod;
	});
	withAndroidManifest(config, (mod) => {
		Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
			'android:allowBackup': 'true',
			'android:fullBackupContent': '@xml/backup_rules',
			'android:dataExtractionRules': '@xml/extraction_rules',
		});
		return mod;
	});
	return withDangerousMod(config, [
		'android',
		async (mod) => {
			const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
			await mkdir(folder, { recursive: true });
			for (const [name, xml] of Object.entries(RULES)) {
				await writeFile(
					path.join(folder, `${name}.xml`),
					`<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`
				);
			}
			return mod;
		},
	]);
};
