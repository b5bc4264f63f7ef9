import helmet from 'helmet';

/** The page may call its own server and no other host. */
export const safeHeaders = ({ config }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'img-src': ["'self'", 'data:', 'blob:'],
        'upgrade-insecure-requests': config.publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // Google's sign-in window must still know its opener when it comes back to this site.
    crossOriginOpenerPolicy: false,
  });
