const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves a folder on a free port of this computer. */
async function serve(folder) {
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { serve };
