/** Only the web build has anywhere to hand over to. */
export default function OpenInApp() {
  return null;
}
