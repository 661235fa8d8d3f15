export function createFakeAppSwitcher() {
  let isPreviewHidden = false;

  return {
    setPreviewHidden(isHidden: boolean) {
      isPreviewHidden = isHidden;

      return Promise.resolve();
    },

    isPreviewHidden: () => isPreviewHidden,
  };
}
