import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];
const EXCLUDE_ALL = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join("\n");

// From Android 12, `allowBackup="false"` no longer stops a transfer to another phone.
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

// Release only, as a debug build loads its JavaScript over the network.
// Without the discovery service, ML Kit's usage reports have no uploader and are dropped.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <application>
    <service android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery" tools:node="remove" />
  </application>
</manifest>
`;

const GENERATED_FILES = {
  "main/res/xml/data_extraction_rules.xml": EXTRACTION_RULES,
  "release/AndroidManifest.xml": RELEASE_MANIFEST,
};

const withGeneratedFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const [name, content] of Object.entries(GENERATED_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, "app/src", name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, content);
      }
      return mod;
    },
  ]);

/** Takes the network from the release build, and keeps the app's data out of backups and transfers. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withGeneratedFiles(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });

export default withAndroidPrivacy;
