import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express, { Router } from 'express';
import { Refusal } from '#core';

/** The web build's files. Those with a hash in their name never change. */
export const webFiles = ({ config }) =>
  express.static(config.webDir, {
    index: false,
    redirect: false,
    setHeaders: (response, path) =>
      response.set(
        'Cache-Control',
        /[0-9a-f]{32}[^/]*$/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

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
