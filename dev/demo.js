import { startDemo } from './startDemo.js';

console.log('Making the demo club and building the app…');
const demo = await startDemo(Number(process.env.PORT ?? 5173));
console.log(`\nStakeboat is at ${demo.url}\nPress Ctrl+C to stop.`);

let stopping;
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= demo.stop().then(() => process.exit(0))));
}
