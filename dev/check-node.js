// Plain JavaScript, since a Node too old for the project cannot run its TypeScript to say so.
if (Number.parseInt(process.versions.node, 10) < 24) {
  console.error(
    `Coached needs Node 24, and this is ${process.version}: install it from nodejs.org, or run "nvm install".`,
  );
  process.exit(1);
}
