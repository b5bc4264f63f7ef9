export const HAS_SHARE_SHEET = 'share' in navigator;

export const shareText = (text) =>
  navigator.share({ text }).then(
    () => true,
    (error) => (error.name === 'AbortError' ? false : Promise.reject(error)),
  );
