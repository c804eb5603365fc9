import helmet from 'helmet';

const headersFor = ({ secure }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // A picked backup file reaches the app as one of these URLs.
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure,
  });

// Over plain HTTP, asking the browser for HTTPS would make a local run unreachable.
export function securityHeaders() {
  const overHttps = headersFor({ secure: true });
  const overHttp = headersFor({ secure: false });
  return (req, res, next) => (req.secure ? overHttps : overHttp)(req, res, next);
}
