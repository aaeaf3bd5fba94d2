import {once} from "node:events";
import {createServer} from "node:http";
import sirv from "sirv";

/** Serves the web build on loopback, on a free port. */
export async function serveBuild(folder = "dist") {
    const server = createServer(sirv(folder, {single: true, etag: true})).listen(0, "127.0.0.1");
    await once(server, "listening");
    server.unref();
    return `http://127.0.0.1:${server.address().port}`;
}
