// Fails if an exported phone bundle holds a development, test or web-only module.
import { readdirSync, readFileSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'];

const FORBIDDEN_MODULES = [
  /^\/?(dev|test|e2e|server|core\/testing)\//,
  /\.test\.tsx?$/,
  /node_modules\/(react-native-web|react-dom|maplibre-gl|idb-keyval)\//,
];

function listModules(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const modules = listModules(platform);
  if (!modules.some((path) => /^\/?src\/App\.tsx$/.test(path))) {
    throw new Error(`The ${platform} source map lacks src/App.tsx, so its paths cannot be checked`);
  }

  const forbidden = modules.filter((path) => FORBIDDEN_MODULES.some((rule) => rule.test(path)));
  if (forbidden.length > 0) {
    throw new Error(`The ${platform} bundle holds forbidden modules:\n${forbidden.join('\n')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none forbidden`);
}
