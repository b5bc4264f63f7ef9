import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express, { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { Refusal } from '#core';

/** These have a hash in their name, so they never change, and the build has compressed them. */
const HASHED_FILES = /^\/(_expo|assets)\//;

export const webFiles = ({ config: { webDir } }) =>
  Router()
    .get(
      HASHED_FILES,
      expressStaticGzip(webDir, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { redirect: false, immutable: true, maxAge: '1y' },
      }),
    )
    .use(
      express.static(webDir, {
        index: false,
        redirect: false,
        setHeaders: (response) => response.set('Cache-Control', 'no-cache'),
      }),
    );

export const readAppPage = ({ webDir }) =>
  readFile(join(webDir, 'index.html'), 'utf8').catch(() => {
    throw new Refusal('no_web_app', 'The web app has not been built. Run npm start.', {
      status: 404,
    });
  });

/** Any other address that a browser opens is one of the app's own screens. */
export const webPages = ({ config }) =>
  Router().get('/{*screen}', async (request, response, next) => {
    const isScreen =
      ['/', '/sign-in'].includes(request.path) || request.accepts(['json', 'html']) === 'html';
    if (!isScreen) return next();
    return response.set('Cache-Control', 'no-cache').send(await readAppPage(config));
  });
