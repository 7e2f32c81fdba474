// npm runs this before packing, and when the package is installed from a git URL.
import { buildIfNeeded } from './setup.js';

buildIfNeeded();
