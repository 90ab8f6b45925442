// With scene support, React Native starts only when a scene connects. iOS connects none for a background
// refresh, whose task would then wait for JavaScript that never runs.
const { withAppDelegate } = require('expo/config-plugins');

const LAST_LINE =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// Every launch begins in the background state, so only the lack of a window tells the two apart.
// A scene that connects later draws into the host that is already running.
const START = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }

`;

module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(LAST_LINE)) {
      throw new Error(
        'AppDelegate.swift is not the one that this plugin knows',
      );
    }
    if (!contents.includes(START)) {
      project.modResults.contents = contents.replace(
        LAST_LINE,
        START + LAST_LINE,
      );
    }
    return project;
  });
