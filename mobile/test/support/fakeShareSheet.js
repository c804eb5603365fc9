// The native halves of React Native's Share, after ShareModule.kt and RCTActionSheetManager.mm.
// `sheet` gives the current createShareSheet().

export const createShareSheet = () => ({
  // The texts handed over, and what comes of the next: shared, dismissed, abandoned (she picks an
  // app, then cancels in it) or failed.
  messages: [],
  outcome: 'shared',
});

// Android answers as soon as its chooser opens, and never says what she did there.
export const fakeAndroidShare = (sheet) => ({
  async share({ message }) {
    if (sheet().outcome === 'failed') throw new Error('Failed to open share dialog');
    sheet().messages.push(message);
    return { action: 'sharedAction' };
  },
});

// iOS fails with a plain object, and does not answer at all for an abandoned share.
export const fakeIosShare = (sheet) => ({
  showShareActionSheetWithOptions({ message }, onFailure, onSuccess) {
    const { messages, outcome } = sheet();
    messages.push(message);
    if (outcome === 'failed') onFailure({ message: 'The operation could not be completed.' });
    if (outcome === 'dismissed') onSuccess(false, null);
    if (outcome === 'shared') onSuccess(true, 'com.apple.UIKit.activity.Message');
  },
});
