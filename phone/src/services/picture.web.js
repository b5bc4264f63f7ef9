/** The library brings a large page renderer with it, so it is loaded only when a card is shared. */
export async function pictureOf(ref) {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(ref, { result: 'data-uri' });
}
