const { withAppDelegate } = require('expo/config-plugins');

// expo-file-system can't mark a folder as excluded from backup, so the app does it at launch.
const EXCLUDE_MEDIA = `
    var mediaFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("media", isDirectory: true)
    var outOfBackup = URLResourceValues()
    outOfBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mediaFolder, withIntermediateDirectories: true)
    try? mediaFolder.setResourceValues(outOfBackup)
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions[^{]*\{/;

/** Keeps patients' photos and signatures out of iCloud backups. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!LAUNCH_METHOD.test(contents)) {
      throw new Error(
        'The AppDelegate has no launch method, so photos would reach iCloud backups.',
      );
    }
    if (!contents.includes(EXCLUDE_MEDIA)) {
      project.modResults.contents = contents.replace(LAUNCH_METHOD, `$&${EXCLUDE_MEDIA}`);
    }
    return project;
  });
