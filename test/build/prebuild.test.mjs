import assert from 'node:assert/strict'
import { Buffer } from 'node:buffer'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'

import { XML } from 'expo/config-plugins'
import { parse as parsePlist } from 'plist'
import { PNG } from 'pngjs'

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))
const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'assets/identity']
const PREBUILD_TIMEOUT_MS = 300_000
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const INFO_PLIST_PATH = 'ios/Panetto/Info.plist'
const PRIVACY_MANIFEST_PATH = 'ios/Panetto/PrivacyInfo.xcprivacy'
const IOS_ASSET_DIRECTORY = 'ios/Panetto/Images.xcassets'

let projectDirectory

before(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'panetto-prebuild-'))
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, inputPath), path.join(projectDirectory, inputPath), { recursive: true })
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'))

  execFileSync(process.execPath, ['node_modules/.bin/expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
  })
})

after(() => rmSync(projectDirectory, { recursive: true, force: true }))

function readText(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8')
}

function readXml(filePath) {
  return XML.parseXMLAsync(readText(filePath))
}

function readPlist(filePath) {
  return parsePlist(readText(filePath))
}

function readImage(filePath) {
  const { width, height, data } = PNG.sync.read(readFileSync(path.join(projectDirectory, filePath)))
  const pixels = Array.from({ length: width * height }, (_, index) => {
    const [red, green, blue, alpha] = data.subarray(index * 4, index * 4 + 4)
    return { x: index % width, y: Math.floor(index / width), rgb: [red, green, blue], alpha }
  })
  return { width, height, pixels }
}

function measureOpaqueDiameterDp({ width, height, pixels }, imageWidthDp) {
  const radiusPx = pixels
    .filter(pixel => pixel.alpha === 255)
    .map(pixel => Math.hypot(pixel.x - width / 2, pixel.y - height / 2))
    .reduce((maximum, distance) => Math.max(maximum, distance))
  return ((2 * radiusPx) / width) * imageWidthDp
}

function formatHexColor(rgb) {
  return `#${Buffer.from(rgb).toString('hex').toUpperCase()}`
}

function getSortedUniqueValues(values) {
  return [...new Set(values)].sort()
}

function findLibraryFiles(pathSuffix) {
  const filePaths = readdirSync(path.join(projectDirectory, 'node_modules'), { recursive: true })
    .filter(filePath => filePath.endsWith(pathSuffix))
    .map(filePath => path.join('node_modules', filePath))
  assert.notEqual(filePaths.length, 0, `No path in node_modules ends with ${pathSuffix}`)
  return filePaths
}

async function readApplicationElement() {
  const { manifest } = await readXml(ANDROID_MANIFEST_PATH)
  return manifest.application[0]
}

async function readMainActivityElement() {
  const application = await readApplicationElement()
  return application.activity.find(activity => activity.$['android:name'] === '.MainActivity')
}

async function readPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath)
  const elements = manifest['uses-permission'] ?? []
  const isBlocked = element => element.$['tools:node'] === 'remove'
  const getName = element => element.$['android:name']
  return {
    requested: elements.filter(element => !isBlocked(element)).map(getName),
    blocked: elements.filter(isBlocked).map(getName),
  }
}

async function findUnblockedPermissions(permissions) {
  const { blocked } = await readPermissions(ANDROID_MANIFEST_PATH)
  return getSortedUniqueValues(permissions.filter(permission => !blocked.includes(permission)))
}

async function readAndroidResources(resourcePath, tagName) {
  const { resources } = await readXml(`${ANDROID_RESOURCE_DIRECTORY}/${resourcePath}`)
  return Object.fromEntries(resources[tagName].map(element => [element.$.name, element._]))
}

function readBuildSettingValues(settingName) {
  const project = readText('ios/Panetto.xcodeproj/project.pbxproj')
  const matches = project.matchAll(new RegExp(`${settingName} = "?(.+?)"?;`, 'g'))
  return getSortedUniqueValues(Array.from(matches, match => match[1]))
}

function readIosSplashColors() {
  const { colors } = JSON.parse(readText(`${IOS_ASSET_DIRECTORY}/SplashScreenBackground.colorset/Contents.json`))
  return Object.fromEntries(
    colors.map(({ appearances, color }) => {
      const rgb = ['red', 'green', 'blue'].map(channel => Math.round(color.components[channel] * 255))
      return [appearances?.[0].value ?? 'default', formatHexColor(rgb)]
    }),
  )
}

function readRequiredReasons(privacyManifestPath) {
  return readPlist(privacyManifestPath).NSPrivacyAccessedAPITypes.flatMap(apiType =>
    apiType.NSPrivacyAccessedAPITypeReasons.map(reason => `${apiType.NSPrivacyAccessedAPIType} ${reason}`),
  )
}

describe('Android application', () => {
  it('is named Panetto', async () => {
    const strings = await readAndroidResources('values/strings.xml', 'string')

    assert.equal(strings.app_name, 'Panetto')
  })

  it('has the application ID app.panetto', () => {
    assert.match(readText('android/app/build.gradle'), /applicationId 'app\.panetto'/)
  })

  it('has the version 1.0.0', () => {
    assert.match(readText('android/app/build.gradle'), /versionName "1\.0\.0"/)
  })

  it('registers the panetto URL scheme', async () => {
    const activity = await readMainActivityElement()

    const schemes = activity['intent-filter'].flatMap(filter => filter.data ?? []).map(data => data.$['android:scheme'])

    assert.deepEqual(schemes, ['panetto'])
  })

  it('is locked to portrait', async () => {
    const activity = await readMainActivityElement()

    assert.equal(activity.$['android:screenOrientation'], 'portrait')
  })

  it('follows the system theme', async () => {
    const strings = await readAndroidResources('values/strings.xml', 'string')

    assert.equal(strings.expo_system_ui_user_interface_style, 'automatic')
  })

  it('registers English and German', async () => {
    const document = await readXml(`${ANDROID_RESOURCE_DIRECTORY}/xml/locales_config.xml`)

    const locales = document['locale-config'].locale.map(locale => locale.$['android:name'])

    assert.deepEqual(locales, ['en', 'de'])
  })

  it('keeps a left-to-right layout under a right-to-left system locale', async () => {
    const application = await readApplicationElement()

    assert.equal(application.$['android:supportsRtl'], 'false')
  })

  it('disables predictive back so that the back button reaches BackHandler', async () => {
    const application = await readApplicationElement()

    assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false')
  })

  it('includes stored data in backups', async () => {
    const application = await readApplicationElement()

    assert.equal(application.$['android:allowBackup'], 'true')
  })
})

describe('Android permissions', () => {
  it('requests only network, notification, exact alarm and vibration permissions', async () => {
    const { requested } = await readPermissions(ANDROID_MANIFEST_PATH)

    assert.deepEqual(requested, [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ])
  })

  it('inherits no unused permission from the manifests in node_modules', async () => {
    const libraries = await Promise.all(findLibraryFiles('src/main/AndroidManifest.xml').map(readPermissions))

    const inheritedPermissions = await findUnblockedPermissions(libraries.flatMap(library => library.requested))

    assert.deepEqual(inheritedPermissions, [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ])
  })

  // Gradle also merges the manifests of these Maven dependencies of expo-notifications and expo-application,
  // which are not in node_modules.
  const permissionsByMavenArtifact = {
    'firebase-messaging': ['android.permission.WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'],
    installreferrer: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ShortcutBadger: [
      'android.permission.READ_APP_BADGE',
      'com.anddoes.launcher.permission.UPDATE_COUNT',
      'com.htc.launcher.permission.READ_SETTINGS',
      'com.htc.launcher.permission.UPDATE_SHORTCUT',
      'com.huawei.android.launcher.permission.CHANGE_BADGE',
      'com.huawei.android.launcher.permission.READ_SETTINGS',
      'com.huawei.android.launcher.permission.WRITE_SETTINGS',
      'com.majeur.launcher.permission.UPDATE_BADGE',
      'com.oppo.launcher.permission.READ_SETTINGS',
      'com.oppo.launcher.permission.WRITE_SETTINGS',
      'com.sec.android.provider.badge.permission.READ',
      'com.sec.android.provider.badge.permission.WRITE',
      'com.sonyericsson.home.permission.BROADCAST_BADGE',
      'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
      'me.everything.badger.permission.BADGE_COUNT_READ',
      'me.everything.badger.permission.BADGE_COUNT_WRITE',
    ],
  }

  for (const [artifactName, permissions] of Object.entries(permissionsByMavenArtifact)) {
    it(`blocks the unused permissions of ${artifactName}`, async () => {
      assert.deepEqual(await findUnblockedPermissions(permissions), [])
    })
  }
})

describe('Android adaptive icon', () => {
  it('has the accent color as its background', async () => {
    const colors = await readAndroidResources('values/colors.xml', 'color')

    assert.equal(colors.iconBackground, '#D97757')
  })

  for (const layerName of ['foreground', 'monochrome']) {
    it(`has a ${layerName} layer`, async () => {
      const document = await readXml(`${ANDROID_RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`)

      assert.equal(document['adaptive-icon'][layerName][0].$['android:drawable'], `@mipmap/ic_launcher_${layerName}`)
    })

    it(`keeps the opaque pixels of the 108 dp ${layerName} layer inside the 66 dp safe zone`, () => {
      const image = readImage(`assets/identity/adaptive-icon-${layerName}.png`)

      const diameterDp = measureOpaqueDiameterDp(image, 108)

      assert.ok(diameterDp <= 66, `diameterDp is ${diameterDp}, expected at most 66`)
    })
  }
})

describe('Android notification icon', () => {
  it('is the default icon of local notifications', async () => {
    const application = await readApplicationElement()

    const metadata = application['meta-data'].find(
      element => element.$['android:name'] === 'expo.modules.notifications.default_notification_icon',
    )

    assert.equal(metadata.$['android:resource'], '@drawable/notification_icon')
  })

  it('is generated from a 96 × 96 image', () => {
    const { width, height } = readImage('assets/identity/notification-icon.png')

    assert.deepEqual([width, height], [96, 96])
  })

  it('is white on a transparent background', () => {
    const { pixels } = readImage(`${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/notification_icon.png`)

    const visibleColors = pixels.filter(pixel => pixel.alpha > 0).map(pixel => formatHexColor(pixel.rgb))

    assert.deepEqual(getSortedUniqueValues(visibleColors), ['#FFFFFF'])
    assert.equal(pixels[0].alpha, 0)
  })

  it('is tinted with the accent color', async () => {
    const colors = await readAndroidResources('values/colors.xml', 'color')

    assert.equal(colors.notification_icon_color, '#D97757')
  })
})

describe('Android splash screen', () => {
  it('has the page background color in the light theme', async () => {
    const colors = await readAndroidResources('values/colors.xml', 'color')

    assert.equal(colors.splashscreen_background, '#FAFAF7')
  })

  it('has the page background color in the dark theme', async () => {
    const colors = await readAndroidResources('values-night/colors.xml', 'color')

    assert.equal(colors.splashscreen_background, '#1B1815')
  })

  it('keeps the 288 dp image inside the 192 dp circular mask', () => {
    const image = readImage(`${ANDROID_RESOURCE_DIRECTORY}/drawable-mdpi/splashscreen_logo.png`)

    const diameterDp = measureOpaqueDiameterDp(image, 288)

    assert.ok(diameterDp <= 192, `diameterDp is ${diameterDp}, expected at most 192`)
  })
})

describe('iOS application', () => {
  it('is named Panetto', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).CFBundleDisplayName, 'Panetto')
  })

  it('has the bundle identifier app.panetto', () => {
    assert.deepEqual(readBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), ['app.panetto'])
  })

  it('has the version 1.0.0', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).CFBundleShortVersionString, '1.0.0')
  })

  it('registers the panetto URL scheme', () => {
    assert.deepEqual(readPlist(INFO_PLIST_PATH).CFBundleURLTypes, [{ CFBundleURLSchemes: ['panetto', 'app.panetto'] }])
  })

  it('targets only the iPhone device family', () => {
    assert.deepEqual(readBuildSettingValues('TARGETED_DEVICE_FAMILY'), ['1'])
  })

  it('is locked to portrait', () => {
    assert.deepEqual(readPlist(INFO_PLIST_PATH).UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ])
  })

  it('follows the system theme', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).UIUserInterfaceStyle, 'Automatic')
  })

  it('registers English and German', () => {
    assert.deepEqual(readPlist(INFO_PLIST_PATH).CFBundleLocalizations, ['en', 'de'])
  })

  it('keeps a left-to-right layout under a right-to-left system locale', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).ExpoLocalization_supportsRTL, false)
  })

  it('includes stored data in backups', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).RCTAsyncStorageExcludeFromBackup, false)
  })

  it('declares no non-exempt encryption', () => {
    assert.equal(readPlist(INFO_PLIST_PATH).ITSAppUsesNonExemptEncryption, false)
  })

  it('has the time-sensitive notification entitlement and no push entitlement', () => {
    assert.deepEqual(readPlist('ios/Panetto/Panetto.entitlements'), {
      'com.apple.developer.usernotifications.time-sensitive': true,
    })
  })

  it('has an icon with the accent color as its background', () => {
    const { pixels } = readImage(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`)

    assert.equal(formatHexColor(pixels[0].rgb), '#D97757')
  })
})

describe('iOS splash screen', () => {
  it('has the page background color in the light theme', () => {
    assert.equal(readIosSplashColors().default, '#FAFAF7')
  })

  it('has the page background color in the dark theme', () => {
    assert.equal(readIosSplashColors().dark, '#1B1815')
  })

  it('shows the splash image', () => {
    assert.match(readText('ios/Panetto/SplashScreen.storyboard'), /<imageView [^>]*image="SplashScreenLogo"/)
  })
})

describe('iOS privacy manifest', () => {
  it('declares no tracking', () => {
    const privacyManifest = readPlist(PRIVACY_MANIFEST_PATH)

    assert.equal(privacyManifest.NSPrivacyTracking, false)
    assert.deepEqual(privacyManifest.NSPrivacyTrackingDomains, [])
  })

  it('declares a device identifier and product interaction, for analytics and not linked to the user', () => {
    assert.deepEqual(readPlist(PRIVACY_MANIFEST_PATH).NSPrivacyCollectedDataTypes, [
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
      },
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeProductInteraction',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
      },
    ])
  })

  it('declares the same required-reason APIs as the privacy manifests in node_modules', () => {
    const expectedReasons = [
      'NSPrivacyAccessedAPICategoryDiskSpace 85F4.1',
      'NSPrivacyAccessedAPICategoryDiskSpace E174.1',
      'NSPrivacyAccessedAPICategoryFileTimestamp 0A2A.1',
      'NSPrivacyAccessedAPICategoryFileTimestamp 3B52.1',
      'NSPrivacyAccessedAPICategoryFileTimestamp C617.1',
      'NSPrivacyAccessedAPICategorySystemBootTime 35F9.1',
      'NSPrivacyAccessedAPICategoryUserDefaults CA92.1',
    ]

    const libraryReasons = findLibraryFiles('PrivacyInfo.xcprivacy').flatMap(readRequiredReasons)

    assert.deepEqual(getSortedUniqueValues(libraryReasons), expectedReasons)
    assert.deepEqual(readRequiredReasons(PRIVACY_MANIFEST_PATH), expectedReasons)
  })
})
