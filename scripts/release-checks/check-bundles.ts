import { checkBundles } from './bundle-checks';
import { reportResults } from './check-result';

/** The default is where `npm run bundle` writes. */
const [exportDirectory = 'dist'] = process.argv.slice(2);

reportResults(checkBundles(exportDirectory));
