import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, XML } from "expo/config-plugins";

import { autolinking } from "./expoCli";

const PHOTO_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  // Through Android 12, expo-media-library reads and deletes only with this as well.
  "WRITE_EXTERNAL_STORAGE",
];
/** ML Kit's manifests come from Maven at build time, so they cannot be read here. */
const ML_KIT_PERMISSIONS = ["INTERNET", "ACCESS_NETWORK_STATE"];
const APP_DATA_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

interface ExpoModules {
  modules: { projects: { sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

interface ExtractionRules {
  "data-extraction-rules": Record<string, { exclude: { $: { domain: string; path: string } }[] }[]>;
}

export async function checkAndroid(projectFolder: string): Promise<void> {
  const app = path.join(projectFolder, "android/app");
  const projects = autolinking<ExpoModules>("resolve", "android").modules.flatMap(
    (module) => module.projects,
  );
  const classes = projects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier));
  assert.ok(
    classes.includes("app.screenshotdocs.ondevice.OnDeviceModule"),
    "The module is not linked",
  );

  const { reactNativePath, dependencies } = autolinking<ReactNativeConfig>(
    "react-native-config",
    "android",
  );
  const libraries = [
    path.join(reactNativePath, "ReactAndroid"),
    ...projects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
  assert.deepEqual(await mergedPermissions(app, libraries, "release"), PHOTO_PERMISSIONS);
  assert.ok(
    (await mergedPermissions(app, libraries, "debug")).includes("INTERNET"),
    "A debug build cannot reach Metro",
  );
  await checkBackupRules(app);
}

/** As Gradle merges them: all that any manifest asks for, less what the app's own remove. */
async function mergedPermissions(
  app: string,
  libraries: string[],
  buildType: string,
): Promise<string[]> {
  const asked = new Set(ML_KIT_PERMISSIONS);
  const removed = new Set<string>();
  for (const project of [app, ...libraries]) {
    for (const sourceSet of ["main", buildType]) {
      const file = path.join(project, "src", sourceSet, "AndroidManifest.xml");
      if (!existsSync(file)) continue;
      const { manifest } = (await XML.readXMLAsync({
        path: file,
      })) as Partial<AndroidConfig.Manifest.AndroidManifest>;
      for (const { $ } of [
        ...(manifest?.["uses-permission"] ?? []),
        ...(manifest?.["uses-permission-sdk-23"] ?? []),
      ]) {
        const name = $["android:name"].replace("android.permission.", "");
        if ($["tools:node"] !== "remove") asked.add(name);
        else if (project === app) removed.add(name);
      }
    }
  }
  return [...asked].filter((name) => !removed.has(name)).sort();
}

async function checkBackupRules(app: string): Promise<void> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const manifest = await readAndroidManifestAsync(path.join(app, "src/main/AndroidManifest.xml"));
  const { $: application } = getMainApplicationOrThrow(manifest);
  assert.equal(application["android:allowBackup"], "false");

  const resource = application["android:dataExtractionRules"];
  assert.ok(resource, "The manifest names no extraction rules");
  const file = path.join(app, "src/main/res", `${resource.replace("@", "")}.xml`);
  const rules = (await XML.readXMLAsync({ path: file })) as unknown as ExtractionRules;
  for (const route of ["cloud-backup", "device-transfer"]) {
    const exclusions = rules["data-extraction-rules"][route]?.[0]?.exclude ?? [];
    for (const domain of APP_DATA_DOMAINS) {
      assert.ok(
        exclusions.some(({ $ }) => $.domain === domain && $.path === "."),
        `${route} would copy "${domain}"`,
      );
    }
  }
}
