const http = require("node:http");
const path = require("node:path");
const sirv = require("sirv");

/** Serves the static build on localhost. Port 0 takes any free one. */
function serve(port = 0, folder = path.join(__dirname, "dist")) {
  const server = http.createServer(sirv(folder, { dev: true }));
  return new Promise((resolve) =>
    server.listen(port, "127.0.0.1", () =>
      resolve({ url: `http://localhost:${server.address().port}`, close: () => server.close() }),
    ),
  );
}

if (require.main === module) serve(Number(process.argv[2])).then(({ url }) => console.log(url));

module.exports = serve;
