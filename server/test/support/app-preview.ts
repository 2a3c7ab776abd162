import express, { type RequestHandler } from 'express';

/** Serves an export of the app on the API's origin. Every page opens the app, as on a phone that has it. */
export function createAppPreviewMiddleware(exportDirectory: string): RequestHandler[] {
  return [
    express.static(exportDirectory),
    (request, response, next) => {
      if (request.accepts('json', 'html') === 'html')
        response.sendFile('index.html', { root: exportDirectory });
      else next();
    },
  ];
}
