const http = require('node:http');
const serve = require('serve-handler');

/** Serves a folder on loopback, with no special headers, on a free port. */
function startStaticServer(folder) {
  const server = http.createServer((request, response) => serve(request, response, { public: folder }));
  return new Promise((resolve) => {
    server.listen(0, '127.0.0.1', () =>
      resolve({
        url: `http://127.0.0.1:${server.address().port}`,
        close: () => server.close().closeAllConnections(),
      }),
    );
  });
}

module.exports = { startStaticServer };
