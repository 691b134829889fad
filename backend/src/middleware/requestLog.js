import { randomUUID } from 'node:crypto';
import httpLogger from 'pino-http';

// An error's message can quote an email address or a code, so only its kind and place are kept.
const errorSummary = (error) => ({
  type: error.name,
  code: error.code,
  frames: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
});

// The route's pattern, never the URL: invite links and media addresses are secrets.
const summary = (req, res, { responseTime }) => ({
  method: req.method,
  route: req.route?.path ?? null,
  status: res.statusCode,
  responseTime,
});

export const requestLog = ({ logLevel }) =>
  httpLogger({
    level: logLevel,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    serializers: { req: () => undefined, err: errorSummary },
    genReqId(_req, res) {
      const id = randomUUID();
      res.setHeader('X-Request-Id', id);
      return id;
    },
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: summary,
    customErrorObject: (req, res, err, logged) => ({ ...summary(req, res, logged), err }),
  });
