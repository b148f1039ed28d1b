import { runConvert } from './run-convert';

process.exitCode = runConvert(process.argv.slice(2), console);
