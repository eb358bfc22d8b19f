import path from 'node:path';
import { featureOrder } from './feature-order.js';

const root = path.dirname(import.meta.dirname);
const fromRoot = (file) => path.relative(root, file).split(path.sep).join('/');
const workspaceOf = (file) => file.split('/')[0];
const featureOf = (file) => /^(?:app|server)\/src\/features\/([^/]+)\//.exec(file)?.[1];

const productSource = /^(domain|server|app)\/(src\/|index\.)/;
const pureLibrary = /^(zod|date-fns|@date-fns)(\/|$)/;
const deviceLibrary =
  /^(burnt|idb|barcode-detector|@react-native-community\/netinfo|expo-(?!font|status-bar)[\w-]+)(\/|$)/;
const featureUser = /\/src\/(features\/|services\/|create-|main\.|reset-password\.|backtest\.)/;

function packageFault(importer, name) {
  if (/^@icm\/(app|server)/.test(name)) return 'The app and the server share only the domain.';
  if (importer.startsWith('domain/') && !pureLibrary.test(name)) return 'The domain does no I/O.';
  if (importer.startsWith('app/') && deviceLibrary.test(name) && !importer.includes('/platform/')) {
    return 'Reach the device through the Platform that the entry point hands in.';
  }
}

function fileFault(importer, imported) {
  if (workspaceOf(importer) !== workspaceOf(imported)) {
    return `The product must not import from ${workspaceOf(imported)}/ by path.`;
  }
  if (
    /\/platform\/(native|browser)\//.test(imported) &&
    !/\/platform\/|^app\/index/.test(importer)
  ) {
    return 'Only an entry point chooses the platform.';
  }
  const [from, to] = [featureOf(importer), featureOf(imported)];
  if (!to || from === to) return;
  if (!featureUser.test(importer)) return 'Shared code must not depend on a feature.';
  if (from && !featureOrder.slice(0, Math.max(0, featureOrder.indexOf(from))).includes(to)) {
    return `"${from}" may import only features listed before it in lint/feature-order.js.`;
  }
}

export default {
  meta: { type: 'problem' },
  create(context) {
    const importer = fromRoot(context.filename);
    if (!productSource.test(importer)) return {};

    function check({ source }) {
      if (typeof source?.value !== 'string') return;
      const message = source.value.startsWith('.')
        ? fileFault(importer, fromRoot(path.resolve(path.dirname(context.filename), source.value)))
        : packageFault(importer, source.value);
      if (message) context.report({ node: source, message });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};
