export async function openMaps() {
  return { async close() {} };
}
