const { withAppDelegate } = require("expo/config-plugins");

// An extension, since Expo's scene delegate makes the window, and expo-screen-orientation its controller.
const OVERRIDE = `
extension UIWindow {
  open override var editingInteractionConfiguration: UIEditingInteractionConfiguration { .none }
}
`;

/** iOS's three-finger undo and copy gestures could delay or take a chord. */
module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    const source = modConfig.modResults;
    if (!source.contents.includes(OVERRIDE)) source.contents += OVERRIDE;
    return modConfig;
  });
