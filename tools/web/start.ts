import { buildWeb, RELEASE_BUILD } from "./buildWeb";
import { serve } from "./serve";

// The browser keeps a library per address, so a busy port is an error and never a reason to move.
const port = Number(process.env.PORT ?? 8081);

async function start(): Promise<void> {
  console.log("Building the app. The first build takes about a minute.");
  await buildWeb(RELEASE_BUILD);
  const { origin } = await serve(RELEASE_BUILD, port);
  console.log(`Open ${origin}`);
}

start().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === "EADDRINUSE" ? `Port ${port} is in use. Free it, or set PORT.` : error.message,
  );
  process.exitCode = 1;
});
