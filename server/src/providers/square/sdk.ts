// In the built server, a CommonJS package that is imported lazily has only a default export.
export { SquareClient, SquareError } from 'square';
