import { escapeMarkup, readPlanLink, routesPath, tripTitle } from '#core';

function previewOf(token) {
  const { trip, problem } = readPlanLink(token);
  if (problem) return { title: 'Shared plan', description: problem };
  const way = trip.roundTrip ? 'Round trip' : 'One way';
  const split = trip.passengers > 1 ? `, split ${trip.passengers} ways` : '';
  return {
    title: tripTitle(trip),
    description: `${way}. Today’s routes, fuel and tolls${split}.`,
    routes: routesPath(trip),
  };
}

/**
 * The app's page for a link. Chat apps run no script, so its head names the trip. While the app
 * downloads, its body shows the same words and the browser already fetches the routes.
 */
export function sharePage(appPage, token, publicUrl) {
  const { title, description, routes } = previewOf(token);
  const facts = { type: 'website', title, description, image: `${publicUrl}/icon-512.png` };
  const head = [
    `<title>${escapeMarkup(title)}</title>`,
    ...Object.entries(facts).map(
      ([name, value]) => `<meta property="og:${name}" content="${escapeMarkup(value)}" />`,
    ),
    routes ? `<link rel="preload" as="fetch" crossorigin href="${escapeMarkup(routes)}" />` : '',
  ];
  const body = `<div id="opening"><h1>${escapeMarkup(title)}</h1>${escapeMarkup(description)}</div>`;
  return appPage
    .replace(/<title>.*<\/title>/, () => head.join(''))
    .replace('</main>', (end) => body + end);
}
